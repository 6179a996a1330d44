from dataclasses import dataclass
from random import Random

MODELS = [
    ("Ford", "Fiesta", "hatchback"),
    ("Vauxhall", "Corsa", "hatchback"),
    ("Honda", "Jazz", "hatchback"),
    ("Volkswagen", "Golf", "hatchback"),
    ("Peugeot", "207", "hatchback"),
    ("Renault", "Clio", "hatchback"),
    ("BMW", "320d", "saloon"),
    ("Audi", "A4", "saloon"),
    ("Ford", "Mondeo", "saloon"),
    ("Toyota", "Avensis", "saloon"),
    ("Volvo", "V70", "estate"),
    ("Škoda", "Octavia", "estate"),
    ("Nissan", "X-Trail", "estate"),
    ("Ford", "Transit", "van"),
    ("Citroën", "Relay", "van"),
    ("Vauxhall", "Vivaro", "van"),
    ("Yamaha", "YBR 125", "motorbike"),
]
COLOURS = ["Black", "White", "Silver", "Grey", "Blue", "Blue", "Red", "Red", "Green", "Yellow"]
CONDITION_WEIGHTS = {"intact": 5, "damaged": 7, "wreck": 3, "burnt": 0.5}
PLATE_LETTERS = "ABCDEFGHJKLMNOPRSTUVWXY"


@dataclass(frozen=True)
class Vehicle:
    plate: str | None
    colour: str
    make: str
    model: str
    body: str
    condition: str

    @property
    def type(self) -> str:
        return self.body if self.body in ("van", "motorbike", "trailer") else "car"


def generate_plate(random: Random) -> str:
    letters = "".join(random.choices(PLATE_LETTERS, k=4))
    age_identifier = random.choice([*range(4, 15), *range(54, 65)])
    return f"{random.choice('BDKVY')}{letters[0]}{age_identifier:02}-{letters[1:]}"


def generate_vehicle(random: Random) -> Vehicle:
    [condition] = random.choices(list(CONDITION_WEIGHTS), list(CONDITION_WEIGHTS.values()))
    plate = None if condition == "burnt" else generate_plate(random)
    return Vehicle(plate, random.choice(COLOURS), *random.choice(MODELS), condition)
