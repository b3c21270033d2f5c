import type {RulePresetId} from './match';

export interface Season {
  id: string;
  name: string;
  teamName: string;
  year: number;
  rulePresetId: RulePresetId;
  /** ISO 8601 instant. */
  createdAt: string;
}
