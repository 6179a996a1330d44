import { IconTile } from "../../../components/IconTile";
import { ROLE_OPTIONS } from "../../../messages/options";

const ROLE_TONES = {
	agent: "accent",
	approver: "approved",
	operator: "scheduled",
	admin: "submitted",
};

/** The icon of a user's or an invite's role. */
export function UserAvatar({ role, isActive = true, size }) {
	const tone = isActive ? ROLE_TONES[role] : "neutral";
	return <IconTile icon={ROLE_OPTIONS[role].icon} tone={tone} size={size} isRound />;
}
