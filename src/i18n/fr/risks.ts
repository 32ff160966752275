import type { Translations } from '../en';

export const risks: Translations['risks'] = {
  title: 'Risques',
  noReport:
    'Géorisques n’a pas de rapport pour ce lieu. Cela ne signifie pas qu’il est sans risque.',
  reportAddress: 'Géorisques répond pour l’adresse la plus proche : {{address}}.',
  otherMunicipality:
    'Ce rapport porte sur une adresse d’une autre commune et peut ne pas décrire cette parcelle.',
  disclaimer: 'Ces informations ne remplacent pas l’état des risques réglementaire.',
  openReport: 'Ouvrir le rapport Géorisques',
  inMunicipality: 'Dans la commune : {{exposure}}',
  groups: {
    concerned: 'Concernent ce lieu',
    notEstablished: 'Non établis ici',
    notConcerned: 'Ne concernent pas ce lieu',
    notListed: 'Non recensés dans la commune',
  },
  statuses: {
    concerned: 'Concerné',
    notConcerned: 'Non concerné',
    notEstablished: 'Non établi',
    notListed: 'Non recensé',
  },
  levels: { low: 'Faible', moderate: 'Modéré', high: 'Important' },
  families: { natural: 'Risque naturel', technological: 'Risque technologique' },
  hazards: {
    flood: 'Inondation',
    groundwater: 'Remontée de nappe',
    coastal: 'Submersion marine et tsunami',
    earthquake: 'Séisme',
    landslide: 'Mouvements de terrain',
    coastalErosion: 'Recul du trait de côte',
    clay: 'Retrait-gonflement des argiles',
    avalanche: 'Avalanche',
    wildfire: 'Feu de forêt',
    volcano: 'Éruption volcanique',
    cyclone: 'Vent violent',
    radon: 'Radon',
    industrialSite: 'Installations classées (ICPE)',
    nuclear: 'Nucléaire',
    pipeline: 'Canalisations de matières dangereuses',
    soilPollution: 'Pollution des sols',
    damFailure: 'Rupture de barrage',
    mining: 'Risques miniers',
  },
  preventionPlanFamilies: {
    natural: 'Risques naturels (PPRN)',
    technological: 'Risques technologiques (PPRT)',
    mining: 'Risques miniers (PPRM)',
  },
  seismicZones: { 1: 'Très faible', 2: 'Faible', 3: 'Modérée', 4: 'Moyenne', 5: 'Forte' },
  radonCategories: {
    1: 'Potentiel faible',
    2: 'Potentiel faible, avec facteurs géologiques aggravants',
    3: 'Potentiel significatif',
  },
  clayLevels: { low: 'Faible', moderate: 'Moyenne', high: 'Forte' },
};
