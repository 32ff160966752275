/** The edition of the agricultural register (RPG) that both the overlay and the point query use. */
export const CROP_REGISTER_YEAR = 2025;

/** The main crop declared for a field under the Common Agricultural Policy. */
export type Crop = {
  /** Three letters, such as `BTH`. The list changes between editions. */
  code: string | null;
  /** The unpadded number of the crop group, such as `1`. */
  groupCode: string | null;
  areaM2: number | null;
};
