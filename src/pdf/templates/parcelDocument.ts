import type { ParcelAddresses } from '../../domain/address';
import type { DocumentType } from '../../domain/documentRecord';
import type { BaseMap } from '../../domain/mapLayers';
import type { Parcel } from '../../domain/parcel';
import type { Shape } from '../../domain/shape';
import { joinDetails } from '../../domain/text';
import type { Verifiable } from '../../domain/verifiable';
import { describeParcel, describeParcelAddress } from '../../i18n/describeParcel';
import type { Localization } from '../../i18n/localization';
import type { Block } from '../blocks/block';
import type { SourceCredit } from '../pageFooter';
import type { PdfContent } from '../renderPages';

/** The first argument of every template. */
export type DocumentSubject = {
  parcel: Parcel;
  baseMap: BaseMap;
  shapes: Shape[];
  localization: Localization;
};

/** What a template returns. */
export type DocumentBody = {
  blocks: Block[];
  /** Those besides the cadastre, the base map and the addresses, which every document credits. */
  sources?: SourceCredit[];
  disclaimer?: string;
};

type DocumentMetadata = {
  type: DocumentType;
  addresses: Verifiable<ParcelAddresses>;
  cadastreEditionDate: string | null;
  generatedAt: string;
};

/** Adds the header and the footer that every document of a parcel shares. */
export function composeParcelDocument(
  { parcel, baseMap, localization }: DocumentSubject,
  { blocks, sources = [], disclaimer }: DocumentBody,
  { type, addresses, cadastreEditionDate, generatedAt }: DocumentMetadata,
): PdfContent {
  const { t, formatDate, formatScale } = localization;
  const knownAddresses = addresses.status === 'verified' ? addresses.value : undefined;
  const scales = blocks.flatMap((block) => (block.kind === 'map' ? block.frame.scale : []));
  return {
    orientation: 'portrait',
    header: {
      title: t(`documents.types.${type}.title`),
      subtitle: joinDetails([
        describeParcel(parcel, localization),
        describeParcelAddress(parcel, knownAddresses, localization),
      ]),
      fields: [
        { label: t('pdf.header.baseMap'), value: t(`pdf.baseMaps.${baseMap}`) },
        { label: t('pdf.header.date'), value: formatDate(generatedAt, 'numeric') },
        {
          label: t('pdf.header.scale', { count: scales.length }),
          value: scales.map(formatScale).join('\n'),
        },
      ],
    },
    blocks,
    footer: {
      sources: [
        ...sources,
        { name: t('pdf.sources.cadastre'), editionDate: cadastreEditionDate },
        { name: t(`pdf.sources.${baseMap}`) },
        ...(knownAddresses ? [{ name: t('pdf.sources.addresses') }] : []),
      ],
      retrievedAt: generatedAt,
      disclaimer: `${disclaimer ?? ''} ${t('pdf.footer.printAtFullSize')}`,
    },
  };
}
