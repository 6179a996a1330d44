import { Callout } from "../../../components/feedback/Callout";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/Section";
import { GEOREPORT_NOTE } from "../../../messages/feed";
import { EndpointCard } from "./EndpointCard";
import { KeyField } from "./KeyField";

function VerbatimField({ form, ...props }) {
	return (
		<FormField
			control={form.control}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="done"
			{...props}
		/>
	);
}

function BaseUrlField({ form, placeholder }) {
	return (
		<VerbatimField
			form={form}
			name="baseUrl"
			label="Web address"
			placeholder={placeholder}
			inputMode="url"
		/>
	);
}

export function FixMyStreetFields({ form, feed }) {
	return (
		<>
			<Section title="Receiving reports">
				<Card>
					<KeyField
						form={form}
						name="publicFeedKey"
						label="Shared key"
						hint="Paste it into FixMyStreet. After you save, it is never shown again."
						isStored={feed.hasPublicFeedKey && feed.protocol === "fixmystreet"}
						canGenerate
					/>
				</Card>
			</Section>
			<EndpointCard endpointUrl={feed.endpointUrl} />
			<Section
				title="Instant updates (optional)"
				footnote="Without these, residents see progress when FixMyStreet next asks for it."
			>
				<Card>
					<BaseUrlField form={form} placeholder="https://example.org/open311/v2" />
					<KeyField
						form={form}
						name="pushApiKey"
						label="FixMyStreet token"
						isStored={feed.hasPushApiKey}
						isOptional
					/>
					<VerbatimField
						form={form}
						name="jurisdictionId"
						label="Body ID"
						hint="Your council's number in FixMyStreet."
					/>
				</Card>
			</Section>
		</>
	);
}

/** The fields of a system that the server polls: Mark-a-Spot or another GeoReport feed. */
export function PolledFeedFields({ form, feed, protocol }) {
	const isGeoReport = protocol === "georeport";
	return (
		<>
			{isGeoReport && <Callout message={GEOREPORT_NOTE} />}
			<Section title="Connection">
				<Card>
					<BaseUrlField form={form} placeholder="https://example.org/georeport/v2" />
					<KeyField
						form={form}
						name="publicFeedKey"
						label={isGeoReport ? "API key (optional)" : "API key"}
						isStored={feed.hasPublicFeedKey && feed.protocol !== "fixmystreet"}
						isOptional={isGeoReport}
					/>
					<VerbatimField
						form={form}
						name="serviceCodes"
						label="Service codes"
						hint="The vehicle categories, separated by commas. Without any, every category is imported."
						maxLength={undefined}
					/>
					<VerbatimField form={form} name="jurisdictionId" label="Jurisdiction ID (optional)" />
				</Card>
			</Section>
		</>
	);
}
