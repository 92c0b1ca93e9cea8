import { common } from "./common";
import { errors } from "./errors";
import { home } from "./home";
import { menu } from "./menu";
import { newSession } from "./newSession";
import { pairing } from "./pairing";
import { record } from "./record";
import { report } from "./report";
import { sessionDetail } from "./sessionDetail";
import { status } from "./status";
import { steps } from "./steps";
import { summary } from "./summary";
import { sync } from "./sync";
import { tools } from "./tools";

export const en = {
  common,
  status,
  pairing,
  home,
  newSession,
  steps,
  tools,
  summary,
  record,
  sessionDetail,
  sync,
  menu,
  report,
  errors,
};

export type Translations = typeof en;
