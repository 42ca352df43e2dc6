from typing import Literal

from courlis.core.settings import Settings


class ProductionSettings(Settings):
    # Courlis promises hosting in France, so the operator must declare it.
    data_region: Literal["FR"]
