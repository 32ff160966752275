import type { RegulationLink } from './zone';

/** `CC` is a carte communale, and `PSMV` the plan of a protected historic centre. */
export const PLAN_TYPES = ['PLUi', 'PLU', 'POS', 'CC', 'PSMV'] as const;

/** In display order. */
export const PLANNING_FILE_CATEGORIES = ['regulation', 'zoningPlan', 'annex', 'other'] as const;
export type PlanningFileCategory = (typeof PLANNING_FILE_CATEGORIES)[number];

export type PlanningFile = {
  /** In French, like the file itself. */
  title: string;
  category: PlanningFileCategory;
  /** An ISO date. It can be older than the approval of the plan's current version. */
  date: string | null;
  link: RegulationLink;
};

/** The published version of a plan, with its files. */
export type PlanningDocument = {
  id: string;
  type: (typeof PLAN_TYPES)[number] | null;
  /** The name under which an intercommunal plan is filed; null for a municipal plan. */
  intercommunalName: string | null;
  /** `unconfirmed` covers a full or partial annulment, and any status that the app does not know. */
  status: 'inForce' | 'notEnforceable' | 'unconfirmed';
  /** An ISO date. */
  approvalDate: string | null;
  pageUrl: string;
  files: PlanningFile[];
};

/** `nothingPublished` does not imply the national rules: a plan can exist on paper only. */
export type MunicipalityPlanning =
  | { status: 'published'; documents: PlanningDocument[] }
  | { status: 'nationalRules' | 'nothingPublished' };
