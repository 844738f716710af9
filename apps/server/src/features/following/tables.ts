export interface FollowingTables {
  complaintFollowers: { complaintUuid: string; uid: string };
}
