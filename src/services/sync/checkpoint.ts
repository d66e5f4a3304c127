import { z } from "zod";

export const checkpointSchema = z.object({
  /** The revision up to which the server's changes have been pulled. */
  cursor: z.number(),
  /** The user's revision in the latest sync response. */
  knownRevision: z.number(),
  hasCompletedFirstPull: z.boolean(),
  /** This phone's time zone at the latest completed pull. */
  deviceTimeZone: z.string().nullable(),
});

/** The stored progress of sync. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: 0,
  knownRevision: 0,
  hasCompletedFirstPull: false,
  deviceTimeZone: null,
};
