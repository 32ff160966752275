import type { FramedImage } from '../map/mapFigure';
import {
  buildOmissionNotes,
  listCadastreFeatures,
  listCadastreLegendItems,
  type CadastreLayers,
} from './cadastreLayers';
import { buildFigureBlocks } from './figureBlocks';
import {
  buildMeasuredAreaCard,
  buildMunicipalityCard,
  buildReferenceCard,
  buildRegisteredAreaCard,
} from './parcelCards';
import type { DocumentBody, DocumentSubject } from './parcelDocument';

export const CADASTRAL_FIGURE_HEIGHT_MM = 176;

export function buildCadastralPlan(
  subject: DocumentSubject,
  { map, layers }: { map: FramedImage; layers: CadastreLayers },
): DocumentBody {
  const { localization } = subject;
  const cards = [
    buildReferenceCard(subject),
    buildMunicipalityCard(subject),
    buildRegisteredAreaCard(subject),
    buildMeasuredAreaCard(subject),
  ];
  return {
    blocks: [
      { kind: 'cards', cards },
      ...buildFigureBlocks(subject, map, {
        features: listCadastreFeatures(subject, layers),
        legendItems: listCadastreLegendItems(subject, layers),
      }),
      ...buildOmissionNotes(layers, localization),
    ],
    disclaimer: localization.t('pdf.cadastralPlan.disclaimer'),
  };
}
