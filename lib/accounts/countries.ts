import type { Profile } from '../api/generated';

/**
 * ISO 3166-1 alpha-2 code, name, and the number that reaches an ambulance. Each number is a medical
 * or general emergency number in ITU-T E.129, GOV.UK's travel advice or Android's `eccdata.txt`,
 * except Sri Lanka's: those lists give 110, and 1990 is its national ambulance service, Suwa Seriya.
 */
const COUNTRY_ROWS = `
AR Argentina 107|AU Australia 000|AT Austria 112|BH Bahrain 999|BD Bangladesh 999|BE Belgium 112
BT Bhutan 112|BR Brazil 192|BN Brunei 991|BG Bulgaria 112|KH Cambodia 119|CA Canada 911|CL Chile 131
CN China 120|CO Colombia 123|HR Croatia 112|CY Cyprus 112|CZ Czechia 112|DK Denmark 112|EG Egypt 123
EE Estonia 112|FJ Fiji 911|FI Finland 112|FR France 112|DE Germany 112|GH Ghana 112|GR Greece 112
HK Hong Kong 999|HU Hungary 112|IS Iceland 112|IN India 112|ID Indonesia 118|IE Ireland 112
IL Israel 101|IT Italy 112|JM Jamaica 110|JP Japan 119|JO Jordan 911|KE Kenya 999|KW Kuwait 112
LV Latvia 112|LT Lithuania 112|LU Luxembourg 112|MY Malaysia 999|MV Maldives 102|MT Malta 112
MU Mauritius 114|MX Mexico 911|NP Nepal 102|NL Netherlands 112|NZ New Zealand 111|NG Nigeria 112
NO Norway 113|OM Oman 9999|PK Pakistan 1122|PE Peru 106|PH Philippines 911|PL Poland 112
PT Portugal 112|PR Puerto Rico 911|QA Qatar 999|RO Romania 112|SA Saudi Arabia 997|SG Singapore 995
SK Slovakia 112|SI Slovenia 112|ZA South Africa 10177|KR South Korea 119|ES Spain 112
LK Sri Lanka 1990|SE Sweden 112|CH Switzerland 144|TW Taiwan 119|TH Thailand 1669
TT Trinidad and Tobago 811|TR Türkiye 112|UA Ukraine 103|AE United Arab Emirates 998
GB United Kingdom 999|US United States 911|VN Vietnam 115`;

export interface Country {
  code: string;
  name: string;
  emergencyNumber: string;
}

/** Mobile networks route 112 to the local emergency service in most countries. */
export const OTHER_COUNTRY: Country = {
  code: 'ZZ',
  name: 'Another country',
  emergencyNumber: '112',
};

export const COUNTRIES: Country[] = COUNTRY_ROWS.trim()
  .split(/[|\n]/)
  .map((row) => row.split(' '))
  .map(([code, ...words]) => ({
    code,
    name: words.slice(0, -1).join(' '),
    emergencyNumber: words[words.length - 1],
  }));

export function getCountry(code: string | null): Country {
  return COUNTRIES.find((country) => country.code === code) ?? OTHER_COUNTRY;
}

export function getEmergencyNumber(profile: Pick<Profile, 'country' | 'emergencyNumber'>): string {
  return profile.emergencyNumber || getCountry(profile.country).emergencyNumber;
}
