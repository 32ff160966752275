import type { Translations } from '../en';

export const transactions: Translations['transactions'] = {
  title: 'Dernières ventes',
  none: 'Aucune vente de cette parcelle n’a été publiée ces cinq dernières années.',
  notCovered: 'La base des ventes DVF ne comprend ni l’Alsace, ni la Moselle, ni Mayotte.',
  partlyCovered:
    'Une partie du rayon se trouve dans un département absent de DVF ; ses ventes manquent.',
  skipped_one: '{{count, integer}} ligne illisible a été écartée.',
  skipped_other: '{{count, integer}} lignes illisibles ont été écartées.',
  showMore_one: 'Voir {{count, integer}} autre vente',
  showMore_other: 'Voir {{count, integer}} autres ventes',
  showFewer: 'Réduire la liste',
  noPrice: 'Sans prix',
  land: 'Terrain',
  parcelCount_one: '{{count, integer}} parcelle',
  parcelCount_other: '{{count, integer}} parcelles',
  premises: {
    house_one: 'Maison',
    house_other: '{{count, integer}} maisons',
    flat_one: 'Appartement',
    flat_other: '{{count, integer}} appartements',
    commercial_one: 'Local d’activité',
    commercial_other: '{{count, integer}} locaux d’activité',
    outbuilding_one: 'Dépendance',
    outbuilding_other: '{{count, integer}} dépendances',
  },
  propertyTypes: { house: 'Maisons', flat: 'Appartements', commercial: 'Locaux d’activité' },
  kinds: {
    sale: 'Vente',
    offPlanSale: 'VEFA',
    auction: 'Adjudication',
    buildingLandSale: 'Terrain à bâtir',
    exchange: 'Échange',
    expropriation: 'Expropriation',
    other: 'Autre mutation',
  },
  notice: {
    medians: {
      house: 'Maisons, médiane',
      flat: 'Appartements, médiane',
      commercial: 'Locaux, médiane',
    },
    saleCount_one: '{{count, integer}} vente',
    saleCount_other: '{{count, integer}} ventes',
    smallSample: '{{sales}}, faible échantillon',
    noSample: 'Aucune vente retenue',
    nonePublished: 'Aucune vente publiée',
    notCoveredMeaning:
      'Cela ne signifie pas qu’aucune vente n’a eu lieu. Renseignez-vous auprès d’un notaire ou du livre foncier.',
    lastSale: 'Dernière vente ici',
    legend: {
      radius: 'Rayon de {{radius}}',
      marker: 'N° du tableau',
      nearestMarkers: 'N° du tableau (les plus proches)',
      dot: 'Parcelle avec vente',
    },
    closeView: 'Emplacement des ventes listées',
    chart: 'Prix médian au m² par année',
    chartCaption:
      'La première année et les plus récentes sont incomplètes : les ventes sont publiées avec plusieurs mois de retard.',
    sales: 'Ventes',
    chartSmallSample: 'Moins de {{minimum}} ventes : peu représentatif',
    parcelSales: 'Ventes sur la parcelle',
    parcelSalesCaption:
      'Chaque prix est celui de la vente entière, qui peut porter sur un seul lot ou sur plusieurs parcelles.',
    nearbySales: 'Ventes à moins de {{radius}} du {{startDate}} au {{endDate}}',
    noNearbySale:
      'Aucune donnée disponible : aucune vente n’a été publiée dans ce rayon sur cette période.',
    listed_one: '{{count, integer}} vente.',
    listed_other:
      '{{count, integer}} ventes, par distance croissante. Les ventes d’une même parcelle portent le même numéro.',
    truncated:
      'Les {{listedCount, integer}} ventes les plus proches sur {{totalCount, integer}} ; les médianes ne se limitent pas à cette liste. Un numéro par parcelle.',
    onParcel: 'Parcelle',
    columns: {
      number: 'N°',
      date: 'Date',
      address: 'Adresse',
      property: 'Bien',
      distance: 'Distance',
      surface: 'Surface',
      landArea: 'Terrain',
      price: 'Prix',
      pricePerM2: '€/m²',
    },
    method: 'Méthode',
    methodText:
      'Les médianes suivent la méthode de l’État : prix divisé par la surface bâtie, pour chaque vente, VEFA ou adjudication d’une seule maison, d’un seul appartement ou d’un seul local d’activité dans le rayon et la période. Les terrains, les dépendances seules, les échanges et les ventes de plusieurs biens n’ont pas de prix au m². Les distances sont mesurées entre centres de parcelles. Cette notice n’est pas une estimation.',
    publicationLag: 'DVF est publiée deux fois par an, avec plusieurs mois de retard.',
    source: '{{name}} (dernière vente reçue : {{date}})',
    reuseTerms:
      'Données DVF : réidentification des personnes et indexation par les moteurs de recherche interdites.',
  },
};
