export const DEFAULT_EMERGENCY_NUMBER = '112';

/**
 * The general emergency number from a mobile phone, or the police's where there is none, with the
 * ISO 3166-1 codes that use it. Countries that use the default are omitted.
 *
 * Sources: libphonenumber's ShortNumberMetadata.xml and Android's eccdata.txt. Neither has these:
 * BL 17 (CIA World Factbook), CD 112 (MONUSCO, for Kinshasa), NF 000 (Norfolk Island Regional
 * Council), NG 112 (Nigerian Communications Commission), SX 911 (Sint Maarten Police Force).
 */
const COUNTRY_CODES_BY_NUMBER: [number: string, countryCodes: string][] = [
  ['15', 'PK'],
  ['17', 'BF BL DJ GF GP KM MF ML NC NE PF PM SN TD WF'],
  ['19', 'EH MA'],
  ['000', 'AU CC CX NF'],
  ['002', 'TM'],
  ['019', 'SL'],
  ['100', 'IL NP PS'],
  ['102', 'BY KG MN TJ UZ'],
  ['105', 'PE'],
  ['106', 'CU'],
  ['110', 'BO CN GT ID IR JP NR TW'],
  ['111', 'NZ TK VU'],
  ['113', 'AO BT ER GQ SM VN'],
  ['114', 'HT'],
  ['115', 'SR'],
  ['117', 'BJ CF CG CM GM GW KH MG MR TG'],
  ['118', 'NI'],
  ['119', 'AF JM LK MV MZ'],
  ['122', 'BA EG GN'],
  ['123', 'CO LS'],
  ['132', 'CV'],
  ['133', 'CL'],
  ['170', 'CI'],
  ['190', 'BR'],
  ['191', 'GH TH'],
  ['192', 'KI RS'],
  ['197', 'TN'],
  ['199', 'MM YE'],
  ['211', 'BB'],
  ['888', 'SO'],
  ['911', 'AG AI AM AR AS AW BM BQ BS BZ CA CR CW DO EC FM GD GU GY HN IQ JO KN KY'],
  ['911', 'LR MH MP MX PA PH PR PW PY SA SV SX TC TO TV US UY VC VE VG VI WS'],
  ['917', 'FJ'],
  ['991', 'ET ZM'],
  ['993', 'BN'],
  ['995', 'ZW'],
  ['997', 'MW'],
  ['999', 'AC AE BD BH BW CK DM FK GB GG HK IM JE KE LC MO MS MU MY NU QA SB SC SD'],
  ['999', 'SG SH SS SZ TT UG'],
  ['1191', 'LA'],
  ['1515', 'LY'],
  ['1548', 'DZ'],
  ['1730', 'GA'],
  ['9999', 'OM'],
  ['10111', 'NA'],
];

export function getEmergencyNumber(countryCode: string | null): string {
  const entry = COUNTRY_CODES_BY_NUMBER.find(([, countryCodes]) =>
    countryCodes.split(' ').some(code => code === countryCode),
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
