export interface PhotoTables {
  photos: {
    id: string;
    /** The uploader. */
    uid: string;
    /** The `id` of the complaint that the photo is attached to. */
    complaintUuid: string | null;
    uploadedAt: Date;
  };
}
