"""What residents and agents write about a vehicle in each condition."""

CITIZEN_DESCRIPTIONS = {
    "intact": [
        "A {colour} {make} has been outside our house for six weeks. Nobody on the street owns it.",
        "{make} left here since before the road was resurfaced. There is moss on the windows.",
        "Untaxed {colour} {make} taking up a residents' bay. It hasn't moved in two months.",
    ],
    "damaged": [
        "Hasn't moved for over a month. Flat tyre and a broken window.",
        "{make} with a smashed window. Children have started playing in it.",
        "The {colour} {make} was dumped here overnight. There is glass all over the pavement.",
    ],
    "wreck": [
        "Someone is stripping this {make} for parts. It is up on bricks and leaking oil.",
        "Rusting {colour} {make} with a wheel missing. People are leaving rubbish around it.",
    ],
    "burnt": ["Burnt out on Friday night. The fire brigade came but the shell is still here."],
}

MOTIVES = {
    "intact": "Untaxed, with no MOT. Debris under the wheels shows that it has not moved.",
    "damaged": "Flat tyre and broken glazing. Untaxed, and no keeper has come forward.",
    "wreck": "Partly dismantled and not roadworthy. Fluids are running into the drain.",
    "burnt": "Burnt-out shell with sharp edges. The plates are destroyed.",
}

OFFENCE_CONDITIONS = {
    "intact": ["in_parking_spot"],
    "damaged": ["on_pavement", "unsecured"],
    "wreck": ["hazardous_fluids", "unsecured"],
    "burnt": ["blocking_traffic", "hazardous_fluids"],
}

VALUE_BANDS = {"intact": "medium", "damaged": "low", "wreck": "none", "burnt": "none"}
