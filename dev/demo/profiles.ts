/** The vocabulary of one kind of business. Every name is invented. */
export interface BusinessProfile {
  currency: string;
  country: string;
  /** Multiplies rates and amounts. */
  priceScale: number;
  partyNames: string[];
  customerSuffixes: string[];
  supplierSuffixes: string[];
  givenNames: string[];
  familyNames: string[];
  streets: string[];
  towns: string[];
  brands: string[];
  goods: { name: string; group: string; unit: string }[];
  paymentMethods: string[];
  /** `serial` is two digits. */
  formatMobile(serial: string): string;
  formatPhone(serial: string): string;
}

const splitList = (list: string) => list.split(', ');

export const INDIAN_DISTRIBUTOR: BusinessProfile = {
  currency: 'INR',
  country: 'IN',
  priceScale: 20,
  partyNames: splitList(
    'Anand, Bharat, Deepak, Ganga, Hillside, Jyoti, Kaveri, Lotus, Mahalaxmi, Nila, Om Sai, ' +
      'Patel, Rajdhani, Sagar, Tulsi, Udupi, Vijay, Yash, Annapurna, Balaji, Chetak, Gokul, Navrang',
  ),
  customerSuffixes: splitList('Stores, Provisions, Mart, Kirana, Supermarket, Traders, Caterers'),
  supplierSuffixes: splitList('Foods, Oils, Agro, Mills, Spices'),
  givenNames: splitList('Asha, Farhan, Gurpreet, Kiran, Lata, Manoj, Neha, Prakash, Rekha, Suresh'),
  familyNames: splitList('Deshmukh, Iyer, Joshi, Khan, Kulkarni, Mehta, Naik, Rao, Singh'),
  streets: splitList('Market Yard, Station Road, Laxmi Road, Tilak Chowk, Bazaar Peth'),
  towns: splitList('Pune, Nashik, Satara, Kolhapur, Solapur, Sangli, Baramati'),
  brands: splitList('Amrit, Daily, Farm Gold, Heritage, Kesar, Nandan, Prime, Ruchira, Shakti'),
  goods: [
    { name: 'Assam Tea 500 g', group: 'Beverages', unit: 'pkt' },
    { name: 'Basmati Rice 10 kg', group: 'Grains', unit: 'bag' },
    { name: 'Cashew Nuts', group: 'Dry Fruit', unit: 'kg' },
    { name: 'Chana Dal 5 kg', group: 'Pulses', unit: 'bag' },
    { name: 'Chilli Powder', group: 'Spices', unit: 'kg' },
    { name: 'Filter Coffee 500 g', group: 'Beverages', unit: 'pkt' },
    { name: 'Ghee 1 l', group: 'Oils', unit: 'jar' },
    { name: 'Sunflower Oil 5 l', group: 'Oils', unit: 'tin' },
    { name: 'Toor Dal 5 kg', group: 'Pulses', unit: 'bag' },
    { name: 'Turmeric', group: 'Spices', unit: 'kg' },
    { name: 'Wheat Flour 10 kg', group: 'Grains', unit: 'bag' },
  ],
  paymentMethods: splitList('Cheque, NEFT, UPI'),
  formatMobile: (serial) => `98765 432${serial}`,
  formatPhone: (serial) => `020-234567${serial}`,
};

export const AMERICAN_WHOLESALER: BusinessProfile = {
  currency: 'USD',
  country: 'US',
  priceScale: 1,
  partyNames: splitList(
    'Alder, Bayview, Cedar, Delgado, Elm Street, Foxglove, Granite, Harbor, Juniper, Keller, Lakeside',
  ),
  customerSuffixes: splitList('Builders, Carpentry, Home Repair, Roofing'),
  supplierSuffixes: splitList('Tool Works, Fasteners, Lumber'),
  givenNames: splitList('Alex, Dana, José, Morgan, Renée, Sam, Terry'),
  familyNames: splitList('Brooks, Chen, Larsen, Muñoz, Okafor, Walsh'),
  streets: splitList('Mill Road, Front Street, Depot Avenue, Ridge Way'),
  towns: splitList('Portland, Salem, Eugene, Bend'),
  brands: splitList('Anvil, Northline, Sturdy, Trueline, Workbench'),
  goods: [
    { name: 'Claw Hammer', group: 'Tools', unit: 'each' },
    { name: 'Deck Screws', group: 'Fasteners', unit: 'box' },
    { name: 'Exterior Paint', group: 'Paint', unit: 'gal' },
    { name: 'Framing Nails', group: 'Fasteners', unit: 'kg' },
    { name: 'Hand Saw', group: 'Tools', unit: 'each' },
    { name: 'Tape Measure', group: 'Tools', unit: 'each' },
    { name: 'Wood Stain', group: 'Paint', unit: 'gal' },
  ],
  paymentMethods: splitList('Check, ACH, Wire'),
  formatMobile: (serial) => `(503) 555-01${serial}`,
  formatPhone: (serial) => `(541) 555-01${serial}`,
};
