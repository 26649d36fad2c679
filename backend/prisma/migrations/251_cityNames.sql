-- Accounts and fuel prices hold a city under its listed name, so they follow the list to today's names.
CREATE TEMPORARY TABLE renamed AS
SELECT DISTINCT "state", regexp_replace(lower(spelling), '[ .-]', '', 'g') AS letters, value AS "name"
FROM (VALUES
  ('Andhra Pradesh', '{
    "Rajahmundry": "Rajamahendravaram", "Anantapur": "Ananthapuramu", "Ellore": "Eluru", "Cuddapah": "Kadapa",
    "Guntakal Junction": "Guntakal", "Tadepallegudem": "Tadepalligudem", "Chilakalurupet": "Chilakaluripet",
    "Tadpatri": "Tadipatri", "Anakapalle": "Anakapalli", "Emmiganur": "Yemmiganur", "Rayadrug": "Rayadurg",
    "Ponnuru": "Ponnur", "Samalkot": "Samarlakota", "Parvatipuram": "Parvathipuram",
    "Bhimunipatnam": "Bheemunipatnam", "Palmaner": "Palamaner", "Pulivendla": "Pulivendula", "Razampeta": "Rajampet",
    "Razam": "Rajam", "Srisailain": "Srisailam"}'),
  ('Arunachal Pradesh', '{
    "Along": "Aalo"}'),
  ('Assam', '{
    "Dhuburi": "Dhubri", "Sibsagar": "Sivasagar", "Karimganj": "Sribhumi", "Lumding Railway Colony": "Lumding",
    "Duliagaon": "Duliajan"}'),
  ('Bihar', '{
    "Gaya": "Gaya Ji", "Jahanabad": "Jehanabad", "Baruni": "Barauni", "Mokameh": "Mokama", "Madhipura": "Madhepura",
    "Buddh Gaya": "Bodh Gaya", "Colgong": "Kahalgaon", "Fatwa": "Fatuha", "Masaurhi Buzurg": "Masaurhi",
    "Rusera": "Rosera"}'),
  ('Chhattisgarh', '{
    "Raj-Nandgaon": "Rajnandgaon"}'),
  ('Goa', '{
    "Madgaon": "Margao", "Mapuca": "Mapusa", "Dicholi": "Bicholim", "Kankon": "Canacona", "Valpoy": "Valpoi"}'),
  ('Gujarat', '{
    "Disa": "Deesa", "Dohad": "Dahod", "Kundla": "Savarkundla", "Himatnagar": "Himmatnagar", "Dahegam": "Dehgam",
    "Lunavada": "Lunawada"}'),
  ('Himachal Pradesh', '{
    "Kulu": "Kullu", "Dharamsala": "Dharamshala", "Kyelang": "Keylong", "Kangar": "Kangra",
    "Jogindarnagar": "Jogindernagar"}'),
  ('Haryana', '{
    "Pinjaur": "Pinjore", "Mustafabad": "Saraswati Nagar", "Narayangarh": "Naraingarh", "Maham": "Meham"}'),
  ('Jharkhand', '{
    "Daltonganj": "Medininagar", "Ghatsila": "Ghatshila", "Kodarma": "Koderma", "Neturhat": "Netarhat"}'),
  ('Jammu and Kashmir', '{
    "Baramula": "Baramulla", "Sopur": "Sopore", "Bandipura": "Bandipora", "Punch": "Poonch", "Rajaori": "Rajouri",
    "Gandarbal": "Ganderbal", "Shupiyan": "Shopian", "Akhnur": "Akhnoor", "Riasi": "Reasi", "Pahlgam": "Pahalgam"}'),
  ('Karnataka', '{
    "Davangere": "Davanagere", "Bijapur": "Vijayapura", "Hospet": "Hosapete", "Chikmagalur": "Chikkamagaluru",
    "Gangawati": "Gangavathi", "Ranibennur": "Ranebennur", "Closepet": "Ramanagara", "Sindhnur": "Sindhanur",
    "Chamrajnagar": "Chamarajanagar", "Chik Ballapur": "Chikkaballapur", "Kankanhalli": "Kanakapura",
    "Bail-Hongal": "Bailhongal", "Athni": "Athani", "Homnabad": "Humnabad", "Bantval": "Bantwal", "Seram": "Sedam",
    "Chikodi": "Chikkodi", "Coondapoor": "Kundapura", "Mudbidri": "Moodbidri", "French Rocks": "Pandavapura",
    "Hole Narsipur": "Holenarasipura", "Devanhalli": "Devanahalli", "Pavugada": "Pavagada",
    "Sravana Belgola": "Shravanabelagola"}'),
  ('Kerala', '{
    "Palghat": "Palakkad", "Tellicherry": "Thalassery", "Badagara": "Vadakara", "Talipparamba": "Taliparamba",
    "Kannangad": "Kanhangad", "Kayankulam": "Kayamkulam", "Tiruvalla": "Thiruvalla", "Changanacheri": "Changanassery",
    "Mannarakkat": "Mannarkkad", "Kizhake Chalakudi": "Chalakudy", "Shertallai": "Cherthala",
    "Kotamangalam": "Kothamangalam", "Angamali": "Angamaly", "Ferokh": "Feroke", "Muvattupula": "Muvattupuzha",
    "Adur": "Adoor", "Kalpatta": "Kalpetta", "Perumpavur": "Perumbavoor", "Alwaye": "Aluva", "Vaikam": "Vaikom",
    "Quilon": "Kollam", "Trichur": "Thrissur", "Alleppey": "Alappuzha", "Cannanore": "Kannur"}'),
  ('Ladakh', '{
    "Padam": "Padum"}'),
  ('Maharashtra', '{
    "Borivli": "Borivali", "Dhulia": "Dhule", "Chanda": "Chandrapur", "Amarnath": "Ambarnath", "Bhusaval": "Bhusawal",
    "Barsi": "Barshi", "Ballalpur": "Ballarpur", "Buldana": "Buldhana", "Lonavla": "Lonavala", "Diglur": "Deglur",
    "Vite": "Vita", "Murtajapur": "Murtizapur", "Akalkot": "Akkalkot", "Morsi": "Morshi", "Sirur": "Shirur",
    "Sasvad": "Saswad", "Savantvadi": "Sawantwadi", "Chandor": "Chandwad", "Kankauli": "Kankavli",
    "Srivardhan": "Shrivardhan", "Kharakvasla": "Khadakwasla", "Nasik": "Nashik"}'),
  ('Meghalaya', '{
    "Cherrapunji": "Sohra"}'),
  ('Madhya Pradesh', '{
    "Hoshangabad": "Narmadapuram", "Harda Khas": "Harda", "Narsimhapur": "Narsinghpur",
    "Khajuraho Group of Monuments": "Khajuraho", "Babai": "Makhan Nagar", "Nasrullahganj": "Bhairunda",
    "Gohadi": "Gohad"}'),
  ('Mizoram', '{
    "Saiha": "Siaha", "Saitlaw": "Saitual"}'),
  ('Odisha', '{
    "Nowrangapur": "Nabarangpur", "Raurkela": "Rourkela", "Bhadrakh": "Bhadrak", "Paradip Garh": "Paradip",
    "Bada Barabil": "Barbil", "Kendraparha": "Kendrapara", "Khurda": "Khordha", "Jatani": "Jatni",
    "Patamundai": "Pattamundai", "Jagatsinghapur": "Jagatsinghpur", "Malakanagiri": "Malkangiri",
    "Hinjilikatu": "Hinjilicut", "Baud": "Boudh", "Nimaparha": "Nimapada", "Konarka": "Konark", "Kharhial": "Khariar",
    "Birmitrapur": "Biramitrapur", "Berhampur": "Brahmapur", "Baleshwar": "Balasore"}'),
  ('Punjab', '{
    "Maler Kotla": "Malerkotla", "Ferozepore": "Ferozepur", "Firozpur": "Ferozepur", "Muktsar": "Sri Muktsar Sahib",
    "Malaut": "Malout", "Ropar": "Rupnagar", "Anandpur": "Anandpur Sahib", "Bhatinda": "Bathinda",
    "SAS Nagar": "Mohali"}'),
  ('Rajasthan', '{
    "Ganganagar": "Sri Ganganagar", "Chittaurgarh": "Chittorgarh", "Dhaulpur": "Dholpur",
    "Sardarshahr": "Sardarshahar", "Jalor": "Jalore", "Dig": "Deeg", "Chidawa": "Chirawa", "Sanchor": "Sanchore",
    "Abu": "Mount Abu"}'),
  ('Telangana', '{
    "Ramgundam": "Ramagundam", "Kukatpalli": "Kukatpally", "Serilingampalle": "Serilingampally",
    "Mahbubnagar": "Mahabubnagar", "Suriapet": "Suryapet", "Mirialguda": "Miryalaguda", "Kottagudem": "Kothagudem",
    "Mancheral": "Mancherial", "Paloncha": "Palvancha", "Palwancha": "Palvancha", "Sirsilla": "Sircilla",
    "Kamareddi": "Kamareddy", "Koratla": "Korutla", "Sangareddi": "Sangareddy", "Kodar": "Kodad",
    "Wanparti": "Wanaparthy", "Bhongir": "Bhuvanagiri", "Zahirabad": "Zaheerabad", "Bhaisa": "Bhainsa",
    "Mahbubabad": "Mahabubabad", "Nagar Karnul": "Nagarkurnool", "Vemalwada": "Vemulawada"}'),
  ('Tamil Nadu', '{
    "Teni": "Theni", "Tanjore": "Thanjavur", "Karaikkudi": "Karaikudi", "Rajapalaiyam": "Rajapalayam",
    "Negapatam": "Nagapattinam", "Paramagudi": "Paramakudi", "Virudunagar": "Virudhunagar", "Thenkasi": "Tenkasi",
    "Vriddhachalam": "Virudhachalam", "Udumalaippettai": "Udumalaipettai", "Tiruttangal": "Thiruthangal",
    "Idappadi": "Edappadi", "Poonamalle": "Poonamallee", "Peranampattu": "Pernambut",
    "Tirupparangunram": "Thiruparankundram", "Jalarpet": "Jolarpettai", "Kallakkurichchi": "Kallakurichi",
    "Arantangi": "Aranthangi", "Seven Pagodas": "Mamallapuram", "Vedaraniyam": "Vedaranyam",
    "Jayamkondacholapuram": "Jayankondam", "Turaiyur": "Thuraiyur", "Tiruchchendur": "Tiruchendur",
    "Kulittalai": "Kulithalai", "Tinnanur": "Thiruninravur", "Vattalkundu": "Batlagundu",
    "Uttamapalaiyam": "Uthamapalayam", "Anamalais": "Anaimalai", "Ooty": "Udhagamandalam", "Villupuram": "Viluppuram",
    "Tirupur": "Tiruppur"}'),
  ('Uttarakhand', '{
    "Naini Tal": "Nainital", "Bhim Tal": "Bhimtal", "Kotdwara": "Kotdwar", "Joshimath": "Jyotirmath",
    "Devaprayag": "Devprayag"}'),
  ('Uttar Pradesh', '{
    "Mughal Sarai": "Pandit Deen Dayal Upadhyaya Nagar", "Banaras": "Varanasi"}'),
  ('West Bengal', '{
    "Barddhaman": "Bardhaman", "Burdwan": "Bardhaman", "Bali": "Bally", "Shrirampur": "Serampore", "Hugli": "Hooghly",
    "Ingraj Bazar": "English Bazar", "Malda": "English Bazar", "Barakpur": "Barrackpore", "Darjiling": "Darjeeling",
    "Dam Dam": "Dum Dum", "Puruliya": "Purulia", "Navadwip": "Nabadwip", "Koch Bihar": "Cooch Behar",
    "Katoya": "Katwa", "Alipur Duar": "Alipurduar", "Siuri": "Suri", "Naksalbari": "Naxalbari",
    "Rampur Hat": "Rampurhat", "Karsiyang": "Kurseong", "Bansbaria": "Bansberia"}')
) AS states ("state", names), json_each_text(names::json), unnest(ARRAY[key, value]) AS spelling;

UPDATE "User" SET "city" = "name" FROM renamed
WHERE renamed."state" = "User"."state" AND letters = regexp_replace(lower("city"), '[ .-]', '', 'g');

-- A town may have been priced under both of its names. The newer price stays.
WITH moved AS (
  DELETE FROM "FuelPrice" price USING renamed
  WHERE renamed."state" = price."state" AND letters = regexp_replace(lower("city"), '[ .-]', '', 'g') AND "city" <> "name"
  RETURNING price.*, "name"
)
INSERT INTO "FuelPrice" ("state", "city", "fuelType", "pricePerUnit", "fetchedAt")
SELECT DISTINCT ON (1, 2, 3) "state", "name", "fuelType", "pricePerUnit", "fetchedAt" FROM moved ORDER BY 1, 2, 3, 5 DESC
ON CONFLICT ("state", "city", "fuelType")
DO UPDATE SET "pricePerUnit" = EXCLUDED."pricePerUnit", "fetchedAt" = EXCLUDED."fetchedAt"
WHERE EXCLUDED."fetchedAt" > "FuelPrice"."fetchedAt";

DROP TABLE renamed;
