/** File names follow `{INSEE code or SIREN}_{designation}_{YYYYMMDD}[_{letter}].pdf`. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { INSEE_CODE_PATTERN } from '../domain/inseeCode';
import type { PlanningFile, PlanningFileCategory } from '../domain/planningDocument';
import { normalizeText } from '../domain/text';

const EXTENSION_REGEX = /\.[a-z]{3,4}$/i;
const AUTHORITY_PREFIX_REGEX = new RegExp(`^(?:\\d{9}|${INSEE_CODE_PATTERN})_`, 'i');
const DATE_SUFFIX_REGEX = /_(\d{4})(\d{2})(\d{2})(?:_[a-z])?$/i;

/** The first match applies. Only the start counts: `RLP_reglement` is an annex on advertising. */
const CATEGORY_PATTERNS: [RegExp, PlanningFileCategory][] = [
  [/^(reglement|sectorisation|plan) graphique/, 'zoningPlan'],
  [/^reglement/, 'regulation'],
  [/^(rapport|padd|oap|orientations|poa|plan de secteur|procedure|prescription)/, 'other'],
];

/** Without a title from the authority, the service repeats the designation's abbreviations. */
const TITLE_EXPANSIONS: [RegExp, string][] = [
  [/^info (surf|lin|pct)\b/i, 'Périmètre d’information'],
  [/^prescription (surf|lin|pct)\b/i, 'Prescription'],
  [/^(liste|plan) sup\b/i, '$1 des servitudes d’utilité publique'],
  [/^liste annexes?\b/i, 'Liste des annexes'],
  [/^reglement\b/i, 'Règlement'],
  [/^procedure\b/i, 'Procédure'],
  [/^rapport(?= \d|$)/i, 'Rapport de présentation'],
  [/^padd\b/i, 'Projet d’aménagement et de développement durables'],
  [/^(oap|orientations amenagement)\b/i, 'Orientations d’aménagement et de programmation'],
];

/** `path` is the part of the plan that holds the file, such as `Rapport de présentation`. */
type FileEntry = { name: string; title: string | null; path: string | null };

/** Returns the ISO date that ends the name of a plan, or of a file without its extension. */
export function parseDateSuffix(name: string): string | null {
  const isoDate = DATE_SUFFIX_REGEX.exec(name)?.slice(1).join('-');
  return isoDate && isValid(parseISO(isoDate)) ? isoDate : null;
}

function buildTitle({ name, title, path }: FileEntry, designation: string): string {
  let text = title && title !== name ? title : designation;
  if (path && /^partie \d+$/i.test(text)) return `${path}, ${text.toLowerCase()}`;
  for (const [pattern, expansion] of TITLE_EXPANSIONS) text = text.replace(pattern, expansion);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeFileEntry(entry: FileEntry): Omit<PlanningFile, 'link'> {
  const baseName = entry.name.replace(EXTENSION_REGEX, '');
  const designation = baseName
    .replace(AUTHORITY_PREFIX_REGEX, '')
    .replace(DATE_SUFFIX_REGEX, '')
    .replaceAll('_', ' ');
  const normalizedDesignation = normalizeText(designation);
  const [, category = 'annex'] =
    CATEGORY_PATTERNS.find(([pattern]) => pattern.test(normalizedDesignation)) ?? [];
  return { title: buildTitle(entry, designation), category, date: parseDateSuffix(baseName) };
}
