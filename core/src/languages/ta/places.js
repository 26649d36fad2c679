// A listed state, or a city and its plate code | the name that is shown | other spellings. Model-compiled.
export default `
Andaman and Nicobar Islands|அந்தமான் நிக்கோபார் தீவுகள்
Andhra Pradesh|ஆந்திரப் பிரதேசம்|ஆந்திரா
Arunachal Pradesh|அருணாச்சலப் பிரதேசம்
Assam|அசாம்
Bihar|பீகார்
Chandigarh|சண்டிகர்
Chhattisgarh|சத்தீஸ்கர்
Dadra and Nagar Haveli and Daman and Diu|தாத்ரா நகர் ஹவேலி, டாமன் டையூ
Delhi|டெல்லி|தில்லி
Goa|கோவா
Gujarat|குஜராத்
Haryana|ஹரியானா
Himachal Pradesh|இமாச்சலப் பிரதேசம்
Jammu and Kashmir|ஜம்மு காஷ்மீர்
Jharkhand|ஜார்க்கண்ட்
Karnataka|கர்நாடகா|கர்நாடகம்
Kerala|கேரளா|கேரளம்
Ladakh|லடாக்
Lakshadweep|லட்சத்தீவு
Madhya Pradesh|மத்தியப் பிரதேசம்
Maharashtra|மகாராஷ்டிரா
Manipur|மணிப்பூர்
Meghalaya|மேகாலயா
Mizoram|மிசோரம்
Nagaland|நாகாலாந்து
Odisha|ஒடிசா|ஒரிசா
Puducherry|புதுச்சேரி|பாண்டிச்சேரி
Punjab|பஞ்சாப்
Rajasthan|ராஜஸ்தான்
Sikkim|சிக்கிம்
Tamil Nadu|தமிழ்நாடு|தமிழகம்
Telangana|தெலங்கானா|தெலுங்கானா
Tripura|திரிபுரா
Uttar Pradesh|உத்தரப் பிரதேசம்
Uttarakhand|உத்தராகண்ட்
West Bengal|மேற்கு வங்கம்|மேற்கு வங்காளம்
Chennai, TN|சென்னை|மெட்ராஸ்
Coimbatore, TN|கோயம்புத்தூர்|கோவை|கோயமுத்தூர்
Kallakurichi, TN|கள்ளக்குறிச்சி
Madurai, TN|மதுரை
Tirunelveli, TN|திருநெல்வேலி|நெல்லை
Theni, TN|தேனி
Tiruchirappalli, TN|திருச்சி|திருச்சிராப்பள்ளி
Tiruppur, TN|திருப்பூர்
Salem, TN|சேலம்
Erode, TN|ஈரோடு
Vellore, TN|வேலூர்
Thoothukudi, TN|தூத்துக்குடி
Ambattur, TN|அம்பத்தூர்
Dindigul, TN|திண்டுக்கல்
Thanjavur, TN|தஞ்சாவூர்|தஞ்சை
Ranipet, TN|ராணிப்பேட்டை|இராணிப்பேட்டை
Avadi, TN|ஆவடி
Tiruvottiyur, TN|திருவொற்றியூர்
Sivakasi, TN|சிவகாசி
Karur, TN|கரூர்
Udhagamandalam, TN|உதகமண்டலம்|ஊட்டி|உதகை
Hosur, TN|ஓசூர்
Nagercoil, TN|நாகர்கோவில்|நாகர்கோயில்
Kanchipuram, TN|காஞ்சிபுரம்
Kumarapalayam, TN|குமாரபாளையம்
Karaikudi, TN|காரைக்குடி
Neyveli, TN|நெய்வேலி
Tambaram, TN|தாம்பரம்
Cuddalore, TN|கடலூர்
Kumbakonam, TN|கும்பகோணம்|குடந்தை
Pallavaram, TN|பல்லாவரம்
Alandur, TN|ஆலந்தூர்
Tiruvannamalai, TN|திருவண்ணாமலை
Rajapalayam, TN|ராஜபாளையம்|இராஜபாளையம்
Pudukkottai, TN|புதுக்கோட்டை
Ambur, TN|ஆம்பூர்
Viluppuram, TN|விழுப்புரம்
Nagapattinam, TN|நாகப்பட்டினம்|நாகை
Gudiyatham, TN|குடியாத்தம்
Valparai, TN|வால்பாறை
Kovilpatti, TN|கோவில்பட்டி
Vaniyambadi, TN|வாணியம்பாடி
Pollachi, TN|பொள்ளாச்சி
Tiruchengode, TN|திருச்செங்கோடு
Mayiladuthurai, TN|மயிலாடுதுறை|மாயவரம்
Paramakudi, TN|பரமக்குடி
Aruppukkottai, TN|அருப்புக்கோட்டை
Arakkonam, TN|அரக்கோணம்
Kadayanallur, TN|கடையநல்லூர்
Bodinayakkanur, TN|போடிநாயக்கனூர்
Srivilliputhur, TN|ஸ்ரீவில்லிபுத்தூர்|திருவில்லிபுத்தூர்
Virudhunagar, TN|விருதுநகர்
Dharapuram, TN|தாராபுரம்
Tindivanam, TN|திண்டிவனம்
Pattukkottai, TN|பட்டுக்கோட்டை
Mettupalayam, TN|மேட்டுப்பாளையம்
Krishnagiri, TN|கிருஷ்ணகிரி
Palani, TN|பழனி|பழநி
Dharmapuri, TN|தர்மபுரி|தருமபுரி
Chengalpattu, TN|செங்கல்பட்டு
Tenkasi, TN|தென்காசி
Ramanathapuram, TN|ராமநாதபுரம்|இராமநாதபுரம்
Mannargudi, TN|மன்னார்குடி
Arni, TN|ஆரணி
Puliyangudi, TN|புளியங்குடி
Virudhachalam, TN|விருத்தாசலம்
Cumbum, TN|கம்பம்
Thiruvarur, TN|திருவாரூர்
Attur, TN|ஆத்தூர்
Chidambaram, TN|சிதம்பரம்
Udumalaipettai, TN|உடுமலைப்பேட்டை
Gobichettipalayam, TN|கோபிசெட்டிபாளையம்
Mettur, TN|மேட்டூர்
Panruti, TN|பண்ருட்டி
Namakkal, TN|நாமக்கல்
Thiruthangal, TN|திருத்தங்கல்
Arcot, TN|ஆற்காடு
Edappadi, TN|எடப்பாடி
Rasipuram, TN|ராசிபுரம்|இராசிபுரம்
Poonamallee, TN|பூந்தமல்லி
Tiruvallur, TN|திருவள்ளூர்
Gudalur, TN|கூடலூர்
Nellikkuppam, TN|நெல்லிக்குப்பம்
Saint Thomas Mount, TN|பரங்கிமலை
Pernambut, TN|பேரணாம்பட்டு
Sivaganga, TN|சிவகங்கை
Thiruparankundram, TN|திருப்பரங்குன்றம்
Devakottai, TN|தேவகோட்டை
Jolarpettai, TN|ஜோலார்பேட்டை
Periyakulam, TN|பெரியகுளம்
Rameswaram, TN|ராமேஸ்வரம்|இராமேஸ்வரம்
Thiruthani, TN|திருத்தணி
Bhavani, TN|பவானி
Chinnamanur, TN|சின்னமனூர்
Manapparai, TN|மணப்பாறை
Cheyyar, TN|செய்யாறு
Kayalpattinam, TN|காயல்பட்டினம்
Aranthangi, TN|அறந்தாங்கி
Kodaikanal, TN|கொடைக்கானல்
Kattivakkam, TN|கத்திவாக்கம்
Sathyamangalam, TN|சத்தியமங்கலம்
Melur, TN|மேலூர்
Sirkazhi, TN|சீர்காழி
Porur, TN|போரூர்
Manali, TN|மணலி
Vedaranyam, TN|வேதாரண்யம்
Jayankondam, TN|ஜெயங்கொண்டம்
Thuraiyur, TN|துறையூர்
Ambasamudram, TN|அம்பாசமுத்திரம்
Palladam, TN|பல்லடம்
Sattur, TN|சாத்தூர்
Vandavasi, TN|வந்தவாசி
Kangayam, TN|காங்கேயம்|காங்கயம்
Singanallur, TN|சிங்காநல்லூர்
Karamadai, TN|காரமடை
Guduvancheri, TN|கூடுவாஞ்சேரி
Perambalur, TN|பெரம்பலூர்
Usilampatti, TN|உசிலம்பட்டி
Keelakarai, TN|கீழக்கரை
Perungudi, TN|பெருங்குடி
Walajapet, TN|வாலாஜாபேட்டை
Musiri, TN|முசிறி
Tiruchendur, TN|திருச்செந்தூர்
Madurantakam, TN|மதுராந்தகம்
Madukkarai, TN|மதுக்கரை
Ariyalur, TN|அரியலூர்
Surandai, TN|சுரண்டை
Kotagiri, TN|கோத்தகிரி
Sholinghur, TN|சோளிங்கர்
Tirukkoyilur, TN|திருக்கோவிலூர்
Manamadurai, TN|மானாமதுரை
Kulithalai, TN|குளித்தலை
Ponneri, TN|பொன்னேரி
Avinashi, TN|அவிநாசி
Colachel, TN|குளச்சல்
Gingee, TN|செஞ்சி
Kanniyakumari, TN|கன்னியாகுமரி
Perundurai, TN|பெருந்துறை
Sriperumbudur, TN|ஸ்ரீபெரும்புதூர்
Gummidipundi, TN|கும்மிடிப்பூண்டி
Katpadi, TN|காட்பாடி
Mamallapuram, TN|மாமல்லபுரம்|மகாபலிபுரம்
Velankanni, TN|வேளாங்கண்ணி
Tirupattur, TN|திருப்பத்தூர்
Puducherry, PY|புதுச்சேரி|பாண்டிச்சேரி|புதுவை
Karaikal, PY|காரைக்கால்
Mumbai, MH|மும்பை|பம்பாய்
Delhi, DL|டெல்லி|தில்லி
New Delhi, DL|புது டெல்லி|புது தில்லி
Bengaluru, KA|பெங்களூரு|பெங்களூர்
Hyderabad, TG|ஹைதராபாத்|ஐதராபாத்
Ahmedabad, GJ|அகமதாபாத்
Kolkata, WB|கொல்கத்தா|கல்கத்தா
Surat, GJ|சூரத்
Pune, MH|புனே
Kanpur, UP|கான்பூர்
Jaipur, RJ|ஜெய்ப்பூர்
Navi Mumbai, MH|நவி மும்பை
Lucknow, UP|லக்னோ
Nagpur, MH|நாக்பூர்
Indore, MP|இந்தூர்
Vadodara, GJ|வதோதரா
Patna, BR|பாட்னா
Bhopal, MP|போபால்
Ludhiana, PB|லூதியானா
Agra, UP|ஆக்ரா
Rajkot, GJ|ராஜ்கோட்
Jamshedpur, JH|ஜாம்ஷெட்பூர்
Nashik, MH|நாசிக்
Thane, MH|தானே
Meerut, UP|மீரட்
Faridabad, HR|ஃபரிதாபாத்
Ghaziabad, UP|காசியாபாத்
Varanasi, UP|வாரணாசி|காசி
Ranchi, JH|ராஞ்சி
Amritsar, PB|அமிர்தசரஸ்
Prayagraj, UP|பிரயாக்ராஜ்|அலகாபாத்
Visakhapatnam, AP|விசாகப்பட்டினம்
Srinagar, JK|ஸ்ரீநகர்
Chandigarh, CH|சண்டிகர்
Jodhpur, RJ|ஜோத்பூர்
Guwahati, AS|கவுகாத்தி
Vijayawada, AP|விஜயவாடா
Mysuru, KA|மைசூரு|மைசூர்
Hubballi, KA|ஹூப்ளி
Thiruvananthapuram, KL|திருவனந்தபுரம்
Bhubaneswar, OD|புவனேஸ்வர்
Raipur, CG|ராய்ப்பூர்
Kochi, KL|கொச்சி
Warangal, TG|வாரங்கல்
Kozhikode, KL|கோழிக்கோடு
Guntur, AP|குண்டூர்
Dehradun, UK|டேராடூன்
Jammu, JK|ஜம்மு
Mangaluru, KA|மங்களூரு|மங்களூர்
Nellore, AP|நெல்லூர்
Kollam, KL|கொல்லம்
Thrissur, KL|திருச்சூர்
Tirupati, AP|திருப்பதி
Alappuzha, KL|ஆலப்புழா
Palakkad, KL|பாலக்காடு
Kolar, KA|கோலார்
Noida, UP|நொய்டா
Gurugram, HR|குருகிராம்
Gandhinagar, GJ|காந்திநகர்
Imphal, MN|இம்பால்
Agartala, TR|அகர்தலா
Shimla, HP|சிம்லா
Shillong, ML|ஷில்லாங்
Panaji, GA|பனாஜி
Leh, LA|லே
`;
