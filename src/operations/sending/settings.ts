import type {Runtime} from 'operations/runtime';

/** In points. */
export const PAPER_SIZES = {
  letter: {width: 612, height: 792},
  a4: {width: 595, height: 842},
};
export type PaperSizeId = keyof typeof PAPER_SIZES;

export interface ExportSettings {
  paperSize: PaperSizeId;
  /** MaxPreps' Stat Supplier ID; empty for an import without one. */
  supplierId: string;
}

const SETTING_KEY = 'export';
const DEFAULT_SETTINGS: ExportSettings = {paperSize: 'letter', supplierId: ''};

export async function loadExportSettings({
  repository,
}: Runtime): Promise<ExportSettings> {
  const storedJson = await repository.loadSetting(SETTING_KEY);
  return storedJson === null
    ? DEFAULT_SETTINGS
    : (JSON.parse(storedJson) as ExportSettings);
}

export function saveExportSettings(
  {repository}: Runtime,
  settings: ExportSettings,
): Promise<void> {
  return repository.saveSetting(SETTING_KEY, JSON.stringify(settings));
}
