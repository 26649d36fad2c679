// A listed state, or a city and its plate code | the name that is shown | other spellings. Model-compiled.
export default `
Andaman and Nicobar Islands|अंडमान और निकोबार द्वीपसमूह
Andhra Pradesh|आंध्र प्रदेश
Arunachal Pradesh|अरुणाचल प्रदेश
Assam|असम
Bihar|बिहार
Chandigarh|चंडीगढ़
Chhattisgarh|छत्तीसगढ़
Dadra and Nagar Haveli and Daman and Diu|दादरा और नगर हवेली और दमन और दीव
Delhi|दिल्ली
Goa|गोवा
Gujarat|गुजरात
Haryana|हरियाणा
Himachal Pradesh|हिमाचल प्रदेश
Jammu and Kashmir|जम्मू और कश्मीर
Jharkhand|झारखंड
Karnataka|कर्नाटक
Kerala|केरल
Ladakh|लद्दाख
Lakshadweep|लक्षद्वीप
Madhya Pradesh|मध्य प्रदेश
Maharashtra|महाराष्ट्र
Manipur|मणिपुर
Meghalaya|मेघालय
Mizoram|मिज़ोरम
Nagaland|नागालैंड
Odisha|ओडिशा|उड़ीसा
Puducherry|पुडुचेरी
Punjab|पंजाब
Rajasthan|राजस्थान
Sikkim|सिक्किम
Tamil Nadu|तमिलनाडु
Telangana|तेलंगाना
Tripura|त्रिपुरा
Uttar Pradesh|उत्तर प्रदेश
Uttarakhand|उत्तराखंड
West Bengal|पश्चिम बंगाल
Mumbai, MH|मुंबई|मुम्बई|बंबई
Delhi, DL|दिल्ली
Bengaluru, KA|बेंगलुरु|बैंगलोर|बंगलौर
Hyderabad, TG|हैदराबाद
Ahmedabad, GJ|अहमदाबाद
Chennai, TN|चेन्नई
Kolkata, WB|कोलकाता|कलकत्ता
Surat, GJ|सूरत
Pune, MH|पुणे|पूना
Kanpur, UP|कानपुर
Jaipur, RJ|जयपुर
Navi Mumbai, MH|नवी मुंबई
Lucknow, UP|लखनऊ
Nagpur, MH|नागपुर
Coimbatore, TN|कोयंबटूर
Indore, MP|इंदौर|इन्दौर
Vadodara, GJ|वडोदरा|बड़ौदा
Patna, BR|पटना
Bhopal, MP|भोपाल
Ludhiana, PB|लुधियाना
Madurai, TN|मदुरै
Agra, UP|आगरा
Rajkot, GJ|राजकोट
Najafgarh, DL|नजफ़गढ़
Jamshedpur, JH|जमशेदपुर
Nashik, MH|नाशिक|नासिक
Kalyan, MH|कल्याण
Thane, MH|ठाणे
Meerut, UP|मेरठ
Faridabad, HR|फ़रीदाबाद
Ghaziabad, UP|ग़ाज़ियाबाद
Dhanbad, JH|धनबाद
Varanasi, UP|वाराणसी|बनारस|काशी
Ranchi, JH|रांची|राँची
Amritsar, PB|अमृतसर
Prayagraj, UP|प्रयागराज|इलाहाबाद
Visakhapatnam, AP|विशाखापत्तनम
Jabalpur, MP|जबलपुर
Howrah, WB|हावड़ा
Tiruchirappalli, TN|तिरुचिरापल्ली
Chhatrapati Sambhajinagar, MH|छत्रपति संभाजीनगर|औरंगाबाद
Solapur, MH|सोलापुर
Srinagar, JK|श्रीनगर
Chandigarh, CH|चंडीगढ़
Jodhpur, RJ|जोधपुर
Salem, TN|सेलम
Guwahati, AS|गुवाहाटी
Gwalior, MP|ग्वालियर
Vijayawada, AP|विजयवाड़ा
Mysuru, KA|मैसूर
Rohini, DL|रोहिणी
Hubballi, KA|हुबली
Narela, DL|नरेला
Jalandhar, PB|जालंधर
Thiruvananthapuram, KL|तिरुवनंतपुरम
Kota, RJ|कोटा
Bhubaneswar, OD|भुवनेश्वर
Aligarh, UP|अलीगढ़
Bareilly, UP|बरेली
Moradabad, UP|मुरादाबाद
Raipur, CG|रायपुर
Gorakhpur, UP|गोरखपुर
Puducherry, PY|पुडुचेरी
Bhilai, CG|भिलाई
Bhavnagar, GJ|भावनगर
Kochi, KL|कोच्चि
Amravati, MH|अमरावती
Cuttack, OD|कटक
Bikaner, RJ|बीकानेर
Bokaro, JH|बोकारो
Warangal, TG|वारंगल
Nanded, MH|नांदेड़
Kozhikode, KL|कोझिकोड
Guntur, AP|गुंटूर
Dehradun, UK|देहरादून
Durgapur, WB|दुर्गापुर
Ajmer, RJ|अजमेर
Kolhapur, MH|कोल्हापुर
Siliguri, WB|सिलीगुड़ी
Karol Bagh, DL|करोल बाग
Asansol, WB|आसनसोल
Jamnagar, GJ|जामनगर
Saharanpur, UP|सहारनपुर
Jammu, JK|जम्मू
Ujjain, MP|उज्जैन
Gaya Ji, BR|गया जी|गया
Udaipur, RJ|उदयपुर
Korba, CG|कोरबा
Mangaluru, KA|मंगलुरु
Jhansi, UP|झांसी|झाँसी
Bhagalpur, BR|भागलपुर
Muzaffarnagar, UP|मुज़फ़्फ़रनगर
Muzaffarpur, BR|मुज़फ़्फ़रपुर
Mathura, UP|मथुरा
Patiala, PB|पटियाला
Bhilwara, RJ|भीलवाड़ा
Shahjahanpur, UP|शाहजहाँपुर|शाहजहांपुर
New Delhi, DL|नई दिल्ली
Rohtak, HR|रोहतक
Firozabad, UP|फ़िरोज़ाबाद
Hisar, HR|हिसार
Rampur, UP|रामपुर
Greater Noida, UP|ग्रेटर नोएडा
Noida, UP|नोएडा
Panipat, HR|पानीपत
Darbhanga, BR|दरभंगा
Alwar, RJ|अलवर
Bilaspur, CG|बिलासपुर
Dewas, MP|देवास
Satna, MP|सतना
Etawah, UP|इटावा
Durg, CG|दुर्ग
Tirupati, AP|तिरुपति
Sonipat, HR|सोनीपत
Sagar, MP|सागर
Mau, UP|मऊ
Bihar Sharif, BR|बिहार शरीफ़
Hapur, UP|हापुड़
Farrukhabad, UP|फ़र्रुख़ाबाद
Ratlam, MP|रतलाम
Sri Ganganagar, RJ|श्रीगंगानगर
Bharatpur, RJ|भरतपुर
Karnal, HR|करनाल
Arrah, BR|आरा
Imphal, MN|इंफाल
Mirzapur, UP|मिर्ज़ापुर
Pali, RJ|पाली
Yamunanagar, HR|यमुनानगर
Rewa, MP|रीवा
Agartala, TR|अगरतला
Munger, BR|मुंगेर
Deoghar, JH|देवघर
Burhanpur, MP|बुरहानपुर
Chapra, BR|छपरा
Gyanpur, UP|ज्ञानपुर
Panchkula, HR|पंचकूला
Sikar, RJ|सीकर
Bulandshahr, UP|बुलंदशहर
Purnia, BR|पूर्णिया
Gurugram, HR|गुरुग्राम|गुड़गांव
Sambhal, UP|संभल
Gandhinagar, GJ|गांधीनगर
Katni, MP|कटनी
Katihar, BR|कटिहार
Bhiwani, HR|भिवानी
Raebareli, UP|रायबरेली
Haridwar, UK|हरिद्वार
Singrauli, MP|सिंगरौली
Sujangarh, RJ|सुजानगढ़
Khandwa, MP|खंडवा
Bahraich, UP|बहराइच
Sirsa, HR|सिरसा
Amroha, UP|अमरोहा
Bhind, MP|भिंड
Shimla, HP|शिमला
Jaunpur, UP|जौनपुर
Fatehpur, UP|फ़तेहपुर
Loni, UP|लोनी
Sitapur, UP|सीतापुर
Shivpuri, MP|शिवपुरी
Unnao, UP|उन्नाव
Budaun, UP|बदायूँ|बदायूं
Jind, HR|जींद
Orai, UP|उरई
Hanumangarh, RJ|हनुमानगढ़
Guna, MP|गुना
Bahadurgarh, HR|बहादुरगढ़
Hazaribagh, JH|हज़ारीबाग
Faizabad, UP|फ़ैज़ाबाद
Danapur, BR|दानापुर
Banda, UP|बांदा|बाँदा
Morena, MP|मुरैना
Tonk, RJ|टोंक
Rajnandgaon, CG|राजनांदगांव
Ambala, HR|अंबाला
Saharsa, BR|सहरसा
Kaithal, HR|कैथल
Lakhimpur, UP|लखीमपुर
Vidisha, MP|विदिशा
Haldwani, UK|हल्द्वानी
Thanesar, HR|थानेसर
Chhindwara, MP|छिंदवाड़ा
Hajipur, BR|हाजीपुर
Gonda, UP|गोंडा
Shillong, ML|शिलांग
Kishangarh, RJ|किशनगढ़
Pilibhit, UP|पीलीभीत
Beawar, RJ|ब्यावर
Deoria, UP|देवरिया
Bettiah, BR|बेतिया
Hathras, UP|हाथरस
Lalitpur, UP|ललितपुर
Mandsaur, MP|मंदसौर
Hardoi, UP|हरदोई
Palwal, HR|पलवल
Raigarh, CG|रायगढ़
Siwan, BR|सीवान
Damoh, MP|दमोह
Azamgarh, UP|आज़मगढ़
Basti, UP|बस्ती
Jhunjhunu, RJ|झुंझुनूं
Chandausi, UP|चंदौसी
Motihari, BR|मोतिहारी
Rewari, HR|रेवाड़ी
Chhatarpur, MP|छतरपुर
Sultanpur, UP|सुल्तानपुर
Narmadapuram, MP|नर्मदापुरम|होशंगाबाद
Sawai Madhopur, RJ|सवाई माधोपुर
Chittorgarh, RJ|चित्तौड़गढ़
Khurja, UP|खुर्जा
Roorkee, UK|रुड़की
Churu, RJ|चूरू
Kashipur, UK|काशीपुर
Ghazipur, UP|ग़ाज़ीपुर
Begusarai, BR|बेगूसराय
Dholpur, RJ|धौलपुर
Seoni, MP|सिवनी
Itarsi, MP|इटारसी
Shikohabad, UP|शिकोहाबाद
Kasganj, UP|कासगंज
Sehore, MP|सीहोर
Bundi, RJ|बूंदी
Shamli, UP|शामली
Nagaur, RJ|नागौर
Nawada, BR|नवादा
Jehanabad, BR|जहानाबाद
Buxar, BR|बक्सर
Aurangabad, BR|औरंगाबाद
Khargone, MP|खरगोन
Kishanganj, BR|किशनगंज
Mainpuri, UP|मैनपुरी
Banswara, RJ|बांसवाड़ा
Betul, MP|बैतूल
Datia, MP|दतिया
Lakhisarai, BR|लखीसराय
Barmer, RJ|बाड़मेर
Shahdol, MP|शहडोल
Mahoba, UP|महोबा
Bijnor, UP|बिजनौर
Balaghat, MP|बालाघाट
Bhadohi, UP|भदोही
Balrampur, UP|बलरामपुर
Kannauj, UP|कन्नौज
Jagdalpur, CG|जगदलपुर
Ambikapur, CG|अंबिकापुर
Madhubani, BR|मधुबनी
Auraiya, UP|औरैया
Jaisalmer, RJ|जैसलमेर
Rishikesh, UK|ऋषिकेश
Panaji, GA|पणजी
Gopalganj, BR|गोपालगंज
Vrindavan, UP|वृंदावन
Giridih, JH|गिरिडीह
Samastipur, BR|समस्तीपुर
Sitamarhi, BR|सीतामढ़ी
Ayodhya, UP|अयोध्या
Leh, LA|लेह
Pratapgarh, UP|प्रतापगढ़
Gorakhpur, HR|गोरखपुर
`;
