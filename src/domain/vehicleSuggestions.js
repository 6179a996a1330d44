export const UNIDENTIFIABLE = "Unidentifiable";

const MAX_SUGGESTION_COUNT = 8;

/** Common makes and their models, most frequent first. Any other text is accepted too. */
const MODELS_BY_MAKE = {
	Ford: ["Fiesta", "Focus", "Transit", "Mondeo", "Ka", "Kuga", "Galaxy", "Ranger"],
	Volkswagen: ["Golf", "Polo", "Passat", "Transporter", "Caddy", "Tiguan", "Touran", "Crafter"],
	Vauxhall: ["Corsa", "Astra", "Zafira", "Insignia", "Vivaro", "Vectra", "Mokka", "Combo"],
	Renault: ["Clio", "Megane", "Scenic", "Kangoo", "Trafic", "Master", "Twingo", "Captur"],
	Peugeot: ["206", "207", "208", "307", "308", "Partner", "Boxer", "3008"],
	Toyota: ["Yaris", "Corolla", "Aygo", "Auris", "Avensis", "Prius", "RAV4", "Hilux"],
	BMW: ["1 Series", "3 Series", "5 Series", "X1", "X3", "X5"],
	"Mercedes-Benz": ["A-Class", "B-Class", "C-Class", "E-Class", "Sprinter", "Vito"],
	Audi: ["A1", "A3", "A4", "A6", "Q3", "Q5", "TT"],
	Nissan: ["Micra", "Qashqai", "Juke", "Note", "Leaf", "Navara"],
	Citroën: ["C1", "C3", "C4", "Berlingo", "Xsara", "Relay"],
	Fiat: ["500", "Punto", "Panda", "Doblo", "Ducato"],
	Honda: ["Civic", "Jazz", "CR-V", "Accord", "PCX", "CBF"],
	Opel: ["Corsa", "Astra", "Zafira", "Insignia", "Vivaro", "Meriva"],
	Skoda: ["Fabia", "Octavia", "Superb", "Yeti"],
	Seat: ["Ibiza", "Leon", "Altea", "Alhambra"],
	Hyundai: ["i10", "i20", "i30", "Tucson"],
	Kia: ["Picanto", "Rio", "Ceed", "Sportage"],
	Volvo: ["V40", "V70", "S60", "XC60", "XC90"],
	Mazda: ["2", "3", "6", "MX-5"],
	Mini: ["Cooper", "One", "Countryman"],
	Suzuki: ["Swift", "Alto", "Vitara", "Bandit"],
	Dacia: ["Sandero", "Duster", "Logan"],
	"Land Rover": ["Freelander", "Discovery", "Range Rover", "Defender"],
	Mitsubishi: ["Colt", "Outlander", "L200"],
	Jaguar: ["X-Type", "S-Type", "XF"],
	Tesla: ["Model 3", "Model Y", "Model S"],
	Iveco: ["Daily"],
	Yamaha: ["YBR", "NMAX", "MT-07"],
	Piaggio: ["Vespa", "Liberty", "Zip"],
	Kawasaki: ["Ninja", "Z650"],
};

function foldText(text) {
	return text.trim().toLowerCase().normalize("NFD").replace(/\p{M}/gu, "");
}

/** "Unidentifiable" comes first for an empty field, where a long row would hide it. */
function listCompletions(names, text) {
	const prefix = foldText(text);
	const candidates = prefix ? [...names, UNIDENTIFIABLE] : [UNIDENTIFIABLE, ...names];
	return candidates
		.filter((name) => name !== text && foldText(name).startsWith(prefix))
		.slice(0, MAX_SUGGESTION_COUNT);
}

export function suggestMakes(text) {
	return listCompletions(Object.keys(MODELS_BY_MAKE), text);
}

export function suggestModels(make, text) {
	const knownMake = Object.keys(MODELS_BY_MAKE).find((name) => foldText(name) === foldText(make));
	return listCompletions(MODELS_BY_MAKE[knownMake] ?? [], text);
}
