import { z } from "zod";
import { calendarDateSchema, utcOffsetSchema, type Instant, type UtcOffset } from "../../types/time";
import { MAX_NAME_LENGTH, type Voyage } from "../../types/voyage";
import { buildRequiredTextSchema, buildTextSchema } from "../../utils/textSchemas";
import { getOffsetMinutes, toShipDate } from "../Time/shipTime";
import { reviseShipTime } from "./reviseShipTime";

export const voyageFormSchema = z
  .object({
    name: buildRequiredTextSchema("Name", MAX_NAME_LENGTH),
    shipName: buildTextSchema("Ship name", MAX_NAME_LENGTH),
    startDate: calendarDateSchema,
    /** "" for an open-ended voyage. */
    endDate: z.string(),
    offsetMinutes: utcOffsetSchema.shape.offsetMinutes,
  })
  .refine(({ startDate, endDate }) => endDate === "" || endDate >= startDate, {
    path: ["endDate"],
    error: "End date must be on or after the start date",
  });
export type VoyageFormValues = z.infer<typeof voyageFormSchema>;

/** `phoneOffset` is the phone's offset, effective now. */
export function toVoyageFormValues(voyage: Voyage | undefined, phoneOffset: UtcOffset): VoyageFormValues {
  const utcOffsets = voyage?.utcOffsets ?? [phoneOffset];
  return {
    name: voyage?.name ?? "",
    shipName: voyage?.shipName ?? "",
    startDate: voyage?.startDate ?? toShipDate(utcOffsets, phoneOffset.effectiveAt),
    endDate: voyage?.endDate ?? "",
    offsetMinutes: getOffsetMinutes(utcOffsets, phoneOffset.effectiveAt),
  };
}

export function toVoyageFields(values: VoyageFormValues, voyage: Voyage | undefined, now: Instant) {
  const offset = { effectiveAt: now, offsetMinutes: values.offsetMinutes };
  return {
    name: values.name,
    shipName: values.shipName || undefined,
    startDate: values.startDate,
    endDate: values.endDate || undefined,
    utcOffsets: voyage ? reviseShipTime(voyage, offset) : [offset],
  };
}
