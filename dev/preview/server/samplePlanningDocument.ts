const CHAPTER_TITLES = [
  'Dispositions générales',
  'Zones urbaines (UA, UB, UX)',
  'Zones à urbaniser (1AU, 2AU)',
  'Zones agricoles et naturelles (A, N)',
];

const ARTICLES = {
  'Destination des constructions':
    'Les constructions doivent être compatibles avec le caractère de la zone.',
  'Implantation par rapport aux voies':
    'Les façades sont implantées à l’alignement ou en retrait d’au moins trois mètres.',
  Hauteur: 'La hauteur, mesurée du terrain naturel au faîtage, n’excède pas neuf mètres.',
  'Aspect extérieur': 'Les toitures ont deux pans, couverts de tuiles ou d’ardoises.',
  Stationnement: 'Deux places par logement sont aménagées en dehors des voies publiques.',
  'Espaces libres': 'Le tiers au moins de l’unité foncière est maintenu en pleine terre.',
};

function renderChapter(title: string): string {
  const articles = Object.entries(ARTICLES).map(
    ([heading, text], index) => `<h2>Article ${index + 1} – ${heading}</h2><p>${text}</p>`,
  );
  return `
    <section>
      <p>Commune de Valmery · Plan local d’urbanisme · Document fictif</p>
      <h1>${title}</h1>
      ${articles.join('')}
    </section>`;
}

/** The content of every planning PDF: one page per chapter. */
export const SAMPLE_PLANNING_HTML = `
  <!doctype html>
  <meta charset="utf-8" />
  <style>
    body { margin: 0; font: 12pt/1.5 serif; }
    section { padding: 22mm; }
    section + section { break-before: page; }
    h1 { border-bottom: 1pt solid; font: bold 22pt/2 sans-serif; }
    h2 { margin: 24pt 0 0; font: bold 13pt sans-serif; }
  </style>
  ${CHAPTER_TITLES.map(renderChapter).join('')}`;
