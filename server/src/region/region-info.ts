import { z } from 'zod';
import { RegionFileError } from './region-file-error.js';
import { readJsonFile } from './text-file.js';

export const REGION_INFO_FILE_NAME = 'region.json';

const textSchema = z.string().trim().min(1);

const regionInfoSchema = z.object({
  name: textSchema,
  councilName: textSchema,
  center: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
  attributions: z.array(textSchema),
  carClubBookingUrl: z.url({ protocol: /^https?$/ }).optional(),
});

export type RegionInfo = z.infer<typeof regionInfoSchema>;

export async function readRegionInfo(directory: string): Promise<RegionInfo> {
  const result = regionInfoSchema.safeParse(await readJsonFile(directory, REGION_INFO_FILE_NAME));
  if (result.success) return result.data;

  const reasons = result.error.issues.map(({ path, message }) => `${path.join('.') || 'root'}: ${message}`);
  throw new RegionFileError(REGION_INFO_FILE_NAME, reasons.join('; '));
}
