import type { Partner } from "../partner";
import { ERLEBNISKISTE } from "./erlebniskiste";
import { FEINKRAM } from "./feinkram";
import { FUNKENTON } from "./funkenton";
import { GIPFELWERK } from "./gipfelwerk";
import { KREISELKIND } from "./kreiselkind";
import { KUPFER_UND_KORN } from "./kupfer-und-korn";
import { MOOS_UND_MOHN } from "./moos-und-mohn";
import { SAMTSTUNDE } from "./samtstunde";
import { SEITENWEISE } from "./seitenweise";
import { VORRATSGLUECK } from "./vorratsglueck";
import { WIRBELWIND } from "./wirbelwind";

export const PARTNERS: readonly Partner[] = [
  GIPFELWERK,
  SEITENWEISE,
  ERLEBNISKISTE,
  FEINKRAM,
  KUPFER_UND_KORN,
  VORRATSGLUECK,
  KREISELKIND,
  FUNKENTON,
  MOOS_UND_MOHN,
  SAMTSTUNDE,
  WIRBELWIND,
];
