import slugify from 'slugify';

const STATUS_WORDS =
  /(?<=^|\s)(район|(городское |сельское )?поселение|(городской|муниципальный|административный) округ)(?=\s|$)/giu;

/** «район Арбат» is «Арбат», and «Южный административный округ» is «Южный». */
export function shortName(name) {
  return (
    name
      .replace(STATUS_WORDS, '')
      .replace(/[\s"«»]+/g, ' ')
      .trim() || name
  );
}

/** Made from the name, so that the bundled districts and every import agree on it. */
export function districtIdOf(name) {
  return slugify(shortName(name).toLowerCase().replaceAll('ё', 'е'), { lower: true, strict: true });
}
