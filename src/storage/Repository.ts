import type {
  GlassesProfile,
  LensProfile,
  NewSavedResult,
  Profile,
  RecentUse,
  SavedResult,
  SavedResultHeader,
  SavedResultListItem,
  ScreenCalibration,
  ToricReading,
} from '../types/records';

export interface SavedResultQuery {
  /** Matches part of the label, ignoring case and accents. */
  searchText?: string;
  /** Tools whose results match `searchText` whatever their label. */
  searchToolIds?: readonly string[];
  toolId?: string;
  /** The last item of the previous page. */
  after?: SavedResultHeader;
  limit: number;
}

/** Every method rejects on failure or timeout. A `save…` replaces the record with the same id. */
export interface Repository {
  /** Opens and migrates the database. Rejects with `NewerSchemaError` rather than touch a newer one. */
  open(): Promise<void>;

  getProfile(): Promise<Profile | null>;
  saveProfile(profile: Profile): Promise<void>;

  getCalibration(): Promise<ScreenCalibration | null>;
  saveCalibration(calibration: ScreenCalibration): Promise<void>;

  listFavoriteToolIds(): Promise<string[]>;
  saveFavoriteToolIds(toolIds: readonly string[]): Promise<void>;

  /** Newest first, one entry a tool. */
  listRecentUses(limit: number): Promise<RecentUse[]>;
  saveRecentUse(recentUse: RecentUse): Promise<void>;

  /** By name. While any profile exists, exactly one is the default. */
  listGlassesProfiles(): Promise<GlassesProfile[]>;
  saveGlassesProfile(profile: GlassesProfile): Promise<void>;
  deleteGlassesProfile(id: string): Promise<void>;

  /** By name. */
  listLensProfiles(): Promise<LensProfile[]>;
  saveLensProfile(profile: LensProfile): Promise<void>;
  deleteLensProfile(id: string): Promise<void>;

  /** Newest first. */
  listResults(query: SavedResultQuery): Promise<SavedResultListItem[]>;
  listResultToolIds(): Promise<string[]>;
  getResult(id: string): Promise<SavedResult | null>;
  saveResult(result: NewSavedResult): Promise<void>;
  renameResult(id: string, label: string): Promise<void>;
  deleteResult(id: string): Promise<void>;
  listImageUris(): Promise<string[]>;
  /** Newest first. */
  listToricReadings(): Promise<ToricReading[]>;

  /** Drops every table and marks an erase as pending, in one transaction. */
  beginErase(): Promise<void>;
  isErasePending(): Promise<boolean>;
  /** Removes dropped rows from the file and clears the pending mark. */
  finishErase(): Promise<void>;
}

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `schema version must be at most ${supportedVersion}, received ${storedVersion}`,
    );
  }
}
