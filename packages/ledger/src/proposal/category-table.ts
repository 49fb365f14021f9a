import type { Category, Representation, Supply } from './category.ts';

type Rules = Omit<Category, 'id' | 'name' | 'words' | 'account' | 'supply'>;
type Line = [id: string, account: number, supply: Supply | '', sv: string, en: string, words: string, rules?: Rules];

// ML 13:24-25 for the VAT, IL 16:2 for the cost.
const entertaining = (vatKronor: number, costKronor: number, restAccount: number): Representation => ({
  vatBase: vatKronor * 100,
  deductible: costKronor * 100,
  restAccount,
});

// biome-ignore format: one line per category
const PURCHASES: readonly Line[] = [
  ['office', 6110, 'goods', 'Kontorsmaterial', 'Office supplies', 'kontorsmateriel papper pennor toner pärmar block kuvert paper pens ink stationery'],
  ['software', 5420, 'service', 'Program och appar', 'Software and apps', 'programvara licens prenumeration abonnemang molntjänst saas ai subscription licence'],
  ['equipment', 5410, 'goods', 'Verktyg och utrustning', 'Tools and equipment', 'inventarier maskin möbler stol skrivbord kamera lampa förbrukningsinventarier furniture machine camera', { assetAccount: 1220 }],
  ['computer', 5410, 'goods', 'Dator, telefon och elektronik', 'Computer, phone and electronics', 'laptop mobil surfplatta bildskärm skrivare hörlurar headset kabel laddare tablet monitor printer', { assetAccount: 1224 }],
  ['consumables', 5460, 'goods', 'Förbrukningsmaterial', 'Consumables', 'städmaterial servetter batterier skruv tejp glödlampor cleaning batteries napkins'],
  ['phone', 6212, 'service', 'Mobilabonnemang', 'Phone plan', 'telefon telefoni samtal surf kontantkort mobile calls'],
  ['internet', 6230, 'service', 'Bredband', 'Broadband', 'internet fiber wifi datakommunikation'],
  ['hosting', 6540, 'service', 'IT-tjänster', 'IT services', 'webbhotell domän hemsida server serverdrift support hosting domain website cloud'],
  ['fuel', 5611, 'local', 'Drivmedel', 'Fuel', 'bensin diesel tanka laddning elbil bil petrol charging car'],
  ['parking', 5890, 'local', 'Parkering', 'Parking', 'p-avgift garage bil car'],
  ['tickets', 5810, 'local', 'Tåg, flyg och buss', 'Train, flight and bus', 'resa resor biljett färja kollektivtrafik tunnelbana travel ticket ferry', { rate: 6 }],
  ['taxi', 5890, 'local', 'Taxi', 'Taxi', 'resa cab', { rate: 6 }],
  ['hotel', 5831, 'local', 'Hotell', 'Hotel', 'logi övernattning boende resa vandrarhem accommodation lodging', { rate: 12, accountAbroad: 5832 }],
  ['meal', 6072, 'local', 'Måltid med kund', 'Meal with a client', 'representation lunch middag restaurang mat hämtmat dinner restaurant food', { rate: 12, representation: entertaining(300, 0, 6072) }],
  ['refreshments', 6071, 'local', 'Fika med kund', 'Refreshments with a client', 'representation kaffe bulle kaffebröd frukt kundmöte coffee snacks', { rate: 'food', representation: entertaining(300, 60, 6072) }],
  ['resale', 4010, 'goods', 'Varor att sälja', 'Goods to sell', 'handelsvaror lager vidareförsäljning inköp stock inventory resale', { resale: true }],
  ['resaleFood', 4010, 'goods', 'Livsmedel att sälja', 'Food to sell', 'handelsvaror mat dryck te kaffe kryddor groceries', { resale: true, rate: 'food' }],
  ['materials', 4310, 'goods', 'Material och råvaror', 'Materials', 'byggmaterial virke färg tyg ingredienser reservdelar timber paint ingredients'],
  ['subcontractor', 4610, 'service', 'Underleverantör', 'Subcontractor', 'underentreprenör underkonsult hantverkare byggtjänst frilansare freelancer construction'],
  ['advertising', 5910, 'service', 'Annonser och reklam', 'Advertising', 'marknadsföring sociala medier kampanj ads marketing'],
  ['print', 6150, 'goods', 'Trycksaker', 'Printed matter', 'visitkort broschyr affisch business cards flyers'],
  ['freight', 5710, 'service', 'Frakt', 'Shipping', 'paket bud transport spedition leverans parcel courier freight'],
  ['postage', 6250, 'exempt', 'Porto', 'Postage', 'frimärken brev post stamps letters'],
  ['packaging', 5440, 'goods', 'Emballage', 'Packaging', 'kartonger förpackning påsar boxes'],
  ['rent', 5010, 'local', 'Lokalhyra', 'Rent', 'kontor lager förråd kontorsplats coworking hyra premises office'],
  ['electricity', 5020, 'local', 'El till lokalen', 'Electricity', 'elräkning elnät ström power'],
  ['cleaning', 5060, 'local', 'Städning och sophämtning', 'Cleaning and waste', 'lokalvård renhållning avfall'],
  ['repairs', 5500, 'service', 'Reparation och underhåll', 'Repairs and maintenance', 'service lagning'],
  ['equipmentHire', 5220, 'service', 'Hyra av utrustning', 'Equipment hire', 'leasing maskinhyra verktyg rental'],
  ['workwear', 5480, 'goods', 'Arbetskläder och skydd', 'Workwear', 'skyddsskor handskar hjälm skyddskläder gloves protective'],
  ['insurance', 6310, 'exempt', 'Företagsförsäkring', 'Business insurance', 'premie ansvarsförsäkring premium'],
  ['accounting', 6530, 'service', 'Redovisning och bokslut', 'Accounting', 'bokföring revisor deklaration byrå bookkeeping accountant'],
  ['reservedFee', 2991, 'service', 'Bokslutsarvode som reserverades förra året', 'Accounting fee set aside last year', 'upplupen avsatt accrued'],
  ['consultant', 6550, 'service', 'Konsult', 'Consultant', 'rådgivning jurist advokat designer fotograf lawyer advice'],
  ['bank', 6570, 'exempt', 'Bankavgift', 'Bank fee', 'bankkostnad årsavgift kortavgift charges'],
  ['cardFees', 6040, 'exempt', 'Avgift för kortbetalningar', 'Card payment fees', 'inlösen betaltjänst swish transaktionsavgift'],
  ['books', 6970, 'goods', 'Facklitteratur och tidningar', 'Books and journals', 'bok böcker fackbok tidskrift magazine newspaper', { rate: 6 }],
  ['training', 7610, 'local', 'Kurs och konferens', 'Course and conference', 'utbildning seminarium mässa training education'],
  ['carLease', 5615, 'service', 'Leasing av personbil', 'Car leasing', 'billeasing leasingbil lease', { deduction: 'half' }],
  ['carHire', 5820, 'local', 'Hyrbil', 'Car hire', 'biluthyrning bilpool rental', { deduction: 'half' }],
  ['carService', 5613, 'local', 'Service av bil', 'Car service', 'verkstad däck biltvätt besiktning reparation tyres garage wash'],
  ['carInsurance', 5612, 'exempt', 'Bilförsäkring och fordonsskatt', 'Car insurance and tax', 'trafikförsäkring vehicle'],
  ['congestion', 5616, 'exempt', 'Trängselskatt', 'Congestion tax', 'vägtull broavgift toll'],
  ['vanLease', 5625, 'service', 'Leasing av lastbil eller skåpbil', 'Van or lorry leasing', 'transportbil truck'],
  ['car', 5410, 'goods', 'Köp av personbil', 'Buying a car', 'bilköp motorcykel fordon vehicle', { deduction: 'none', assetAccount: 1226 }],
  ['gift', 6071, 'goods', 'Gåva till kund', 'Gift to a client', 'representationsgåva blommor present flowers', { representation: entertaining(300, 300, 6072) }],
  ['event', 6071, 'local', 'Teater eller liknande med kund', 'Theatre or the like with a client', 'representation konsert greenfee match concert', { rate: 6, representation: entertaining(180, 180, 6072) }],
  ['staffMeal', 7632, 'local', 'Personalfest', 'Staff party', 'julbord kickoff intern representation måltid', { rate: 12, representation: entertaining(300, 0, 7632) }],
  ['staffCoffee', 7690, 'local', 'Kaffe och frukt till personalen', 'Coffee and fruit for staff', 'fika personalvård anställda employees', { rate: 'food' }],
  ['wellness', 7699, 'local', 'Friskvård till anställda', 'Wellness for staff', 'gym träning massage fitness', { rate: 6 }],
  ['tradeFee', 6560, 'service', 'Serviceavgift till branschorganisation', 'Trade body service fee', 'förbund'],
  ['membership', 6982, 'exempt', 'Medlemsavgift', 'Membership fee', 'förening association'],
  ['authority', 6950, 'exempt', 'Avgift till myndighet', 'Fee to an authority', 'bolagsverket tillstånd tillsyn permit'],
  ['fine', 6992, 'exempt', 'Böter och förseningsavgifter', 'Fines and late fees', 'parkeringsböter p-bot kontrollavgift penalty', { deduction: 'none' }],
  ['private', 2013, 'exempt', 'Privat', 'Private', 'eget uttag inte företagets personal', { deduction: 'none' }],
  ['other', 6991, '', 'Övrigt', 'Other', 'annat diverse miscellaneous'],
];

// biome-ignore format: one line per category
const SALES: readonly Line[] = [
  ['soldServices', 3001, 'service', 'Tjänster', 'Services', 'arbete timmar konsult uppdrag arvode work hours'],
  ['soldGoods', 3001, 'goods', 'Varor', 'Goods', 'produkter saker products'],
];

function toCategory([id, account, supply, sv, en, words, rules]: Line): Category {
  return { id, account, supply: supply || undefined, name: { sv, en }, words, ...rules };
}

/** The most used first. Ids are stored in drafts and vendor memory, so they never change. */
export const PURCHASE_CATEGORIES: readonly Category[] = PURCHASES.map(toCategory);
export const SALE_CATEGORIES: readonly Category[] = SALES.map(toCategory);
