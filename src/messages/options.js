/** The label, and where there is one the icon and tone, of each enum value, in display order. */

export const STATUS_OPTIONS = {
	new: { label: "New", icon: "flag" },
	inspected: { label: "Inspected", icon: "clipboard" },
	submitted: { label: "Submitted", icon: "hourglass" },
	approved: { label: "Approved", icon: "shield-checkmark" },
	scheduled: { label: "Scheduled", icon: "calendar" },
	collected: { label: "Collected", icon: "checkmark-done" },
	not_found: { label: "Not found", icon: "help-circle" },
	closed_invalid: { label: "Closed", icon: "ban" },
};

export const ROLE_OPTIONS = {
	agent: {
		label: "Field agent",
		icon: "walk-outline",
		description: "Inspects vehicles and submits cases",
	},
	approver: {
		label: "Approver",
		icon: "shield-checkmark-outline",
		description: "Approves or rejects collection",
	},
	operator: {
		label: "Removal operator",
		icon: "bus-outline",
		description: "Plans and carries out removals",
	},
	admin: {
		label: "Administrator",
		icon: "key-outline",
		description: "Manages users and the area",
	},
};

export const VEHICLE_TYPE_OPTIONS = {
	car: { label: "Car", icon: "car-outline" },
	van: { label: "Van", icon: "bus-outline" },
	motorbike: { label: "Motorbike", icon: "bicycle-outline" },
	trailer: { label: "Trailer", icon: "cube-outline" },
	other: { label: "Other", icon: "car-outline" },
};

export const VEHICLE_CONDITION_OPTIONS = {
	intact: { label: "Intact", icon: "checkmark-circle-outline" },
	damaged: { label: "Damaged", icon: "bandage-outline" },
	wreck: { label: "Wreck", icon: "construct-outline" },
	burnt: { label: "Burnt", icon: "flame-outline" },
};

export const VALUE_BAND_OPTIONS = {
	none: { label: "None" },
	low: { label: "Low" },
	medium: { label: "Medium" },
	high: { label: "High" },
};

export const RECOVERY_FLAG_OPTIONS = {
	wheels_missing: { label: "Wheels missing", icon: "warning-outline", tone: "warning" },
	electric_or_hybrid: { label: "Electric or hybrid", icon: "flash-outline", tone: "warning" },
	low_clearance: { label: "Low clearance", icon: "arrow-down-outline", tone: "warning" },
	restricted_access: { label: "Restricted access", icon: "resize-outline", tone: "warning" },
};

export const OFFENCE_TYPE_OPTIONS = {
	abandoned: { label: "Abandoned" },
	dangerous_parking: { label: "Dangerous parking" },
	obstruction: { label: "Obstruction" },
	no_plate: { label: "No plate" },
	other: { label: "Other" },
};

export const OFFENCE_CONDITION_OPTIONS = {
	blocking_traffic: { label: "Blocking traffic", icon: "hand-left-outline", tone: "error" },
	on_pavement: { label: "On pavement", icon: "walk-outline", tone: "neutral" },
	hazardous_fluids: { label: "Hazardous fluids", icon: "water-outline", tone: "error" },
	unsecured: { label: "Unsecured", icon: "lock-open-outline", tone: "warning" },
	in_parking_spot: { label: "In a parking spot", icon: "square-outline", tone: "neutral" },
};

export const CLOSE_REASON_OPTIONS = {
	vehicle_absent: { label: "Vehicle not there", icon: "eye-off-outline" },
	moved_by_owner: { label: "Moved by its owner", icon: "person-outline" },
	vehicle_in_use: { label: "Vehicle is in use", icon: "key-outline" },
	private_land: { label: "On private land", icon: "home-outline" },
	duplicate: { label: "Duplicate report", icon: "copy-outline" },
	other: { label: "Other reason", icon: "create-outline" },
};

export const HOLD_REASON_OPTIONS = {
	owner_objection: { label: "Owner objects", icon: "person-outline" },
	reported_stolen: { label: "Reported stolen", icon: "alert-circle-outline" },
	vehicle_occupied: { label: "Someone lives in it", icon: "bed-outline" },
	other: { label: "Other reason", icon: "create-outline" },
};

export const COLLECTION_FAILURE_OPTIONS = {
	access_blocked: { label: "Access blocked", icon: "remove-circle-outline" },
	wrong_equipment: { label: "Needs other equipment", icon: "construct-outline" },
	unsafe: { label: "Unsafe to lift", icon: "warning-outline" },
	owner_present: { label: "Owner is present", icon: "person-outline" },
	other: { label: "Other reason", icon: "create-outline" },
};

export const OPERATION_STATUS_OPTIONS = {
	planned: { label: "Planned", icon: "calendar-outline", tone: "scheduled" },
	in_progress: { label: "In progress", icon: "radio-button-on", tone: "accent" },
	done: { label: "Done", icon: "checkmark-done", tone: "success" },
	cancelled: { label: "Cancelled", icon: "ban", tone: "neutral" },
};
