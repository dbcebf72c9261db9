"""The city for the location prompt. cities.csv holds coordinates from GeoNames (CC BY 4.0)."""

import csv
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from ortak.errors import NotFoundError

MAX_DISTANCE_KM = 50
KM_PER_DEGREE = 111.2


@dataclass(frozen=True)
class City:
    name: str
    country: str
    lat: float
    lng: float


def find_nearest_city(lat: float, lng: float) -> City:
    def measure_distance_km(city: City) -> float:
        # The flat approximation is accurate to well under a kilometre within MAX_DISTANCE_KM.
        return KM_PER_DEGREE * math.hypot(city.lat - lat, (city.lng - lng) * math.cos(math.radians(lat)))

    city = min(_load_cities(), key=measure_distance_km)
    if measure_distance_km(city) > MAX_DISTANCE_KM:
        raise NotFoundError("A city within", f"{MAX_DISTANCE_KM} km")
    return city


@cache
def _load_cities() -> list[City]:
    with Path(__file__).with_name("cities.csv").open(encoding="utf-8") as file:
        return [City(row["name"], row["country"], float(row["lat"]), float(row["lng"])) for row in csv.DictReader(file)]
