import type { PermitKind } from '../domain/permit';

export type PermitFile = {
  rid: string;
  /** The kinds for which the file is read. */
  kinds: PermitKind[];
  /** Null in a file of one kind. */
  kindColumn: string | null;
  numberColumn: string;
  statusColumn: string;
  detailColumns: string[];
};

export const CITED_PARCEL_COLUMNS = [1, 2, 3].map((index) => ({
  section: `SEC_CADASTRE${index}`,
  number: `NUM_CADASTRE${index}`,
}));

/** The applicant's own postcode and town locate a private home, and are never requested. */
const COMMON_COLUMNS = [
  'COMM',
  'DATE_REELLE_AUTORISATION',
  'DENOM_DEM',
  'SIREN_DEM',
  'ADR_NUM_TER',
  'ADR_LIBVOIE_TER',
  'ADR_LIEUDIT_TER',
  'ADR_CODPOST_TER',
  'SUPERFICIE_TERRAIN',
  ...CITED_PARCEL_COLUMNS.flatMap(({ section, number }) => [section, number]),
];

const WORKS_DATE_COLUMNS = ['DATE_REELLE_DOC', 'DATE_REELLE_DAACT'];

/** A PA that creates floor area has a record in these files too. */
function defineFloorAreaFile(rid: string, detailColumns: string[]): PermitFile {
  return {
    rid,
    kinds: ['PC', 'DP', 'PA'],
    kindColumn: 'TYPE_DAU',
    numberColumn: 'NUM_DAU',
    statusColumn: 'ETAT_DAU',
    detailColumns: [...WORKS_DATE_COLUMNS, 'NATURE_PROJET_COMPLETEE', ...detailColumns],
  };
}

const HOUSING_FILE = defineFloorAreaFile('8b35affb-55fc-4c1f-915b-7750f974446a', [
  'NB_LGT_TOT_CREES',
  'SURF_HAB_CREEE',
]);

const PREMISES_FILE = defineFloorAreaFile('f8f0700f-806c-40a7-83b1-f21cf507e7c4', [
  'DESTINATION_PRINCIPALE',
  'SURF_LOC_CREEE',
]);

const DEVELOPMENT_FILE: PermitFile = {
  rid: '96883f50-538b-41f9-a059-c6eb97e6a23a',
  kinds: ['PA'],
  kindColumn: null,
  numberColumn: 'NUM_PA',
  statusColumn: 'ETAT_PA',
  detailColumns: WORKS_DATE_COLUMNS,
};

const DEMOLITION_FILE: PermitFile = {
  rid: '1a9a2f0c-56fe-4e69-84a7-fbbda2121f02',
  kinds: ['PD'],
  kindColumn: null,
  numberColumn: 'NUM_PD',
  statusColumn: 'ETAT_PD',
  detailColumns: [],
};

export const PERMIT_FILES = [HOUSING_FILE, PREMISES_FILE, DEVELOPMENT_FILE, DEMOLITION_FILE];

export function listColumns({
  kindColumn,
  numberColumn,
  statusColumn,
  detailColumns,
}: PermitFile): string[] {
  const columns = [...COMMON_COLUMNS, numberColumn, statusColumn, ...detailColumns];
  return kindColumn ? [...columns, kindColumn] : columns;
}
