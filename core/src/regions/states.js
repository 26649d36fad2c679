// Name | plate codes | other names.
// Names are from GeoNames (geonames.org, CC BY 4.0). The other columns are model-compiled.
export default `
Andaman and Nicobar Islands|AN|Andaman and Nicobar
Andhra Pradesh|AP
Arunachal Pradesh|AR
Assam|AS
Bihar|BR
Chandigarh|CH
Chhattisgarh|CG|Chattisgarh
Dadra and Nagar Haveli and Daman and Diu|DD DN|Dadra and Nagar Haveli|Daman and Diu
Delhi|DL|NCT of Delhi
Goa|GA
Gujarat|GJ
Haryana|HR
Himachal Pradesh|HP
Jammu and Kashmir|JK
Jharkhand|JH
Karnataka|KA
Kerala|KL|Keralam
Ladakh|LA
Lakshadweep|LD
Madhya Pradesh|MP
Maharashtra|MH
Manipur|MN
Meghalaya|ML
Mizoram|MZ
Nagaland|NL
Odisha|OD OR|Orissa
Puducherry|PY|Pondicherry
Punjab|PB
Rajasthan|RJ
Sikkim|SK
Tamil Nadu|TN
Telangana|TG TS
Tripura|TR
Uttar Pradesh|UP
Uttarakhand|UK UA|Uttaranchal
West Bengal|WB
`;
