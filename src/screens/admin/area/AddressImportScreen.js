import { useState } from "react";

import { Callout } from "../../../components/feedback/Callout";
import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { useAddressImport } from "../../../hooks/admin/useAreaImports";
import { useArea } from "../../../hooks/useArea";
import {
	describeAddressError,
	formatAddressCount,
	SKIPPED_ADDRESS_REASONS,
} from "../../../messages/area";
import { formatCount } from "../../../messages/format";

const COLUMNS_BY_FORMAT = {
	"Your own list": "address, latitude, longitude",
	OpenAddresses: "NUMBER, STREET, LAT, LON",
	"Base Adresse Nationale": "numero, rep, nom_voie, lat, lon",
};

function SkippedRows({ skippedCount, skippedRows }) {
	const isTruncated = skippedCount > skippedRows.length;
	return (
		<Section
			title={`${formatCount(skippedCount, "row")} skipped`}
			footnote={isTruncated && `Only the first ${skippedRows.length} are listed.`}
		>
			<ListCard>
				{Object.entries(SKIPPED_ADDRESS_REASONS).map(([code, reason]) => {
					const lineNumbers = skippedRows
						.filter(({ reasonCode }) => reasonCode === code)
						.map(({ lineNumber }) => lineNumber);
					if (lineNumbers.length === 0) return null;
					const subtitle = `${lineNumbers.length === 1 ? "Line" : "Lines"} ${lineNumbers.join(", ")}`;
					return (
						<ListRow
							key={code}
							icon="warning-outline"
							tone="warning"
							title={reason}
							subtitle={subtitle}
						/>
					);
				})}
			</ListCard>
		</Section>
	);
}

export function AddressImportScreen() {
	const addressCount = useArea()?.addressCount ?? 0;
	const [lastImport, setLastImport] = useState(null);
	const addressImport = useAddressImport((result, fileName) =>
		setLastImport({ ...result, fileName }),
	);
	const { isRunning, error } = addressImport;
	const result = isRunning || error ? null : lastImport;

	const footer = (
		<>
			{error && (
				<Callout
					tone="error"
					title="The import didn't finish"
					message={describeAddressError(error)}
				/>
			)}
			<OnlineButton
				label={addressCount > 0 ? "Replace from a CSV file" : "Import a CSV file"}
				icon="document-attach-outline"
				offlineReason="This needs a connection."
				isLoading={isRunning}
				onPress={addressImport.pickFile}
			/>
		</>
	);

	return (
		<Screen title="Addresses" offlineMessage="Offline" footer={footer}>
			{isRunning && (
				<Callout icon="time" message="Importing. A large file can take a few minutes." />
			)}
			{result && (
				<Callout
					tone="success"
					title={`${formatAddressCount(result.importedCount)} imported`}
					message={result.fileName}
				/>
			)}
			{result?.skippedCount > 0 && <SkippedRows {...result} />}
			{!result && (
				<ListCard>
					<ListRow
						icon="home-outline"
						title={addressCount > 0 ? formatAddressCount(addressCount) : "No addresses yet"}
						subtitle="A report made in the street takes the nearest address, so agents needn't type it."
					/>
				</ListCard>
			)}
			<Section
				title="Columns that a file needs"
				footnote="A file replaces the whole list. If it can't be read, the current list is kept. Existing reports keep their address."
			>
				<ListCard>
					{Object.entries(COLUMNS_BY_FORMAT).map(([format, columns]) => (
						<ListRow key={format} title={format} subtitle={columns} />
					))}
				</ListCard>
			</Section>
		</Screen>
	);
}
