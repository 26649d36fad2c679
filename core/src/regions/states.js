// Name | plate codes | Hindi name | other names.
// Names are from GeoNames (geonames.org, CC BY 4.0). The other columns are model-compiled.
export default `
Andaman and Nicobar Islands|AN|अंडमान और निकोबार द्वीपसमूह|Andaman and Nicobar
Andhra Pradesh|AP|आंध्र प्रदेश
Arunachal Pradesh|AR|अरुणाचल प्रदेश
Assam|AS|असम
Bihar|BR|बिहार
Chandigarh|CH|चंडीगढ़
Chhattisgarh|CG|छत्तीसगढ़|Chattisgarh
Dadra and Nagar Haveli and Daman and Diu|DD DN|दादरा और नगर हवेली और दमन और दीव|Dadra and Nagar Haveli|Daman and Diu
Delhi|DL|दिल्ली|NCT of Delhi
Goa|GA|गोवा
Gujarat|GJ|गुजरात
Haryana|HR|हरियाणा
Himachal Pradesh|HP|हिमाचल प्रदेश
Jammu and Kashmir|JK|जम्मू और कश्मीर
Jharkhand|JH|झारखंड
Karnataka|KA|कर्नाटक
Kerala|KL|केरल|Keralam
Ladakh|LA|लद्दाख
Lakshadweep|LD|लक्षद्वीप
Madhya Pradesh|MP|मध्य प्रदेश
Maharashtra|MH|महाराष्ट्र
Manipur|MN|मणिपुर
Meghalaya|ML|मेघालय
Mizoram|MZ|मिज़ोरम
Nagaland|NL|नागालैंड
Odisha|OD OR|ओडिशा|Orissa|उड़ीसा
Puducherry|PY|पुडुचेरी|Pondicherry
Punjab|PB|पंजाब
Rajasthan|RJ|राजस्थान
Sikkim|SK|सिक्किम
Tamil Nadu|TN|तमिलनाडु
Telangana|TG TS|तेलंगाना
Tripura|TR|त्रिपुरा
Uttar Pradesh|UP|उत्तर प्रदेश
Uttarakhand|UK UA|उत्तराखंड|Uttaranchal
West Bengal|WB|पश्चिम बंगाल
`;
