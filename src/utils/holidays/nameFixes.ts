// Where the generator departs from the names in date-holidays.

/** A holiday's key comes from its English name. One that date-holidays renames keeps the old: `new name: old name`. */
export const KEPT_HOLIDAY_NAMES: Record<string, string> = {};

/** The regions that have a well-known English name, which date-holidays lacks. */
export const ENGLISH_REGION_NAMES: Record<string, string> = {
  'BE-BRU': 'Brussels',
  'BE-DE': 'German-speaking Community',
  'BE-VLG': 'Flanders',
  'BE-WAL': 'Wallonia',
  'DE-BY': 'Bavaria',
  'DE-BY-A': 'Augsburg',
  'DE-BY-EVANG': 'Mainly Protestant towns',
  'DE-BY-KATH': 'Mainly Catholic towns',
  'DE-HB': 'Bremen',
  'DE-HE': 'Hesse',
  'DE-HH': 'Hamburg',
  'DE-NI': 'Lower Saxony',
  'DE-NW': 'North Rhine-Westphalia',
  'DE-RP': 'Rhineland-Palatinate',
  'DE-SN': 'Saxony',
  'DE-ST': 'Saxony-Anhalt',
  'DE-TH': 'Thuringia',
  'ES-AN': 'Andalusia',
  'ES-CL': 'Castile and León',
  'ES-CN': 'Canary Islands',
  'ES-CT': 'Catalonia',
  'ES-IB': 'Balearic Islands',
  'ES-MD': 'Madrid',
  'ES-NC': 'Navarre',
  'ES-PV': 'Basque Country',
  'ES-VC': 'Valencia',
  'IT-32': 'South Tyrol',
};
