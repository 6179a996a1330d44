import { AddressImportScreen } from "./area/AddressImportScreen";
import { AreaDetailsScreen } from "./area/AreaDetailsScreen";
import { BoundaryScreen } from "./area/BoundaryScreen";
import { CreateAreaScreen } from "./area/CreateAreaScreen";
import { DeletionRequestsScreen } from "./deletion/DeletionRequestsScreen";
import { FeedSettingsScreen } from "./feed/FeedSettingsScreen";
import { PublicFeedScreen } from "./feed/PublicFeedScreen";
import { InvitesScreen } from "./users/InvitesScreen";
import { NewInviteScreen } from "./users/NewInviteScreen";
import { UserDetailScreen } from "./users/UserDetailScreen";
import { UsersScreen } from "./users/UsersScreen";

export const ADMIN_ROUTES = {
	Users: UsersScreen,
	UserDetail: UserDetailScreen,
	Invites: InvitesScreen,
	NewInvite: NewInviteScreen,
	AreaDetails: AreaDetailsScreen,
	Boundary: BoundaryScreen,
	AddressImport: AddressImportScreen,
	PublicFeed: PublicFeedScreen,
	FeedSettings: FeedSettingsScreen,
	DeletionRequests: DeletionRequestsScreen,
};

export const AREA_SETUP_ROUTES = { CreateArea: CreateAreaScreen };
