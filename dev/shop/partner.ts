import type { Category, Interest } from "@/logic/records";

type FeedFormat = "google-xml" | "google-tsv" | "awin-csv";

export interface Listing {
  title: string;
  description: string;
  priceCents: number;
  /** An icon name of @iconify-json/fluent-emoji. */
  emoji: string;
  /** Replaces the automatic colour, for an icon that is too pale to stand out on every one. */
  backgroundColor?: string;
}

/**
 * A feed carries only `name`, `taxonomyId` and the listings. `category`, `interests` and `ageRange`
 * are what the importer derives from those; e2e/api/demo-shop.test.ts checks that they agree.
 */
export interface Department {
  name: string;
  /** An id of Google's product taxonomy. Awin feeds have no such column. */
  taxonomyId?: number;
  category: Category;
  interests: Interest[];
  /** Defaults to 13 to 120. */
  ageRange?: [minAge: number, maxAge: number];
  listings: Listing[];
}

export interface Partner {
  name: string;
  feedFormat: FeedFormat;
  defaultCategory: Category;
  brandColor: string;
  departments: Department[];
}
