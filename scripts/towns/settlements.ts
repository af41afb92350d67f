import { greatCircleM } from '../../src/geo/sphere';

/** GeoNames' codes for districts and for places that no longer exist. */
const NOT_TOWNS = new Set(['', 'PPLX', 'PPLA5', 'PPLH', 'PPLQ', 'PPLW', 'PPLCH']);
const CAPITAL = 'PPLC';
const BIG_CITY = 500_000;
/** The list's own threshold, which stands in where a population is unknown. */
const LEAST_POPULATION = 500;

export type Settlement = ReturnType<typeof parseSettlement>;

/** GeoNames has no outlines, so a town is a circle whose area is estimated from its population. */
function radiusM(population: number) {
  const areaKm2 = 0.02 * Math.max(population, LEAST_POPULATION) ** 0.7;
  return Math.round(1000 * Math.sqrt(areaKm2 / Math.PI));
}

export function parseSettlement(line: string) {
  const fields = line.split('\t');
  const population = Number(fields[14]);
  return {
    id: Number(fields[0]),
    name: fields[1]!,
    lat: Number(fields[4]),
    lon: Number(fields[5]),
    code: fields[7]!,
    countryCode: fields[8]!,
    adminCodes: fields.slice(10, 14),
    population,
    radiusM: radiusM(population),
    timeZone: fields[17]!,
  };
}

function isPartOf(city: Settlement, place: Settlement) {
  return (
    place.countryCode === city.countryCode &&
    place.code !== CAPITAL &&
    place.population < city.population / 2 &&
    city.adminCodes.every((code, level) => code === '' || code === place.adminCodes[level]) &&
    greatCircleM(city, place) <= city.radiusM
  );
}

/** Leaves out districts, including those that GeoNames lists as towns, such as Ealing in London. */
export function townsAmong(settlements: Settlement[]): Settlement[] {
  const towns = new Set(
    settlements
      .filter(({ code }) => !NOT_TOWNS.has(code))
      .sort((a, b) => b.population - a.population),
  );
  for (const city of towns) {
    if (city.population < BIG_CITY) break;
    for (const place of towns) if (isPartOf(city, place)) towns.delete(place);
  }
  return [...towns];
}
