import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/Section";
import { useCopyText } from "../../../hooks/useCopyText";

export function EndpointCard({ endpointUrl }) {
	const copy = useCopyText("Endpoint copied");
	return (
		<Section
			title="Endpoint for FixMyStreet"
			footnote="In FixMyStreet's admin, set the send method to Open311 and enter this endpoint with the shared key."
		>
			<Card>
				<AppText variant="secondaryStrong" selectable>
					{endpointUrl}
				</AppText>
				<Button
					label="Copy endpoint"
					icon="copy-outline"
					variant="secondary"
					isCompact
					onPress={() => copy.run(endpointUrl)}
				/>
			</Card>
		</Section>
	);
}
