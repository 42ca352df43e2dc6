from pydantic import FilePath

from courlis.adapters.app_store import AppStore
from courlis.adapters.play_store import PlayStore, ServiceAccount
from courlis.core.settings import EnvironmentSettings
from courlis.service_interfaces.stores import Store, StoreName


class StoreSettings(EnvironmentSettings):
    # AppleRootCA-G3.cer, from Apple's certificate authority page.
    app_store_root_certificate_path: FilePath | None = None
    app_store_apple_id: int | None = None
    play_store_service_account_path: FilePath | None = None
    # Store reviewers and TestFlight users make test purchases.
    store_accepts_test_purchases: bool = False


def build_stores(app_id: str) -> dict[StoreName, Store]:
    settings = StoreSettings()
    stores: dict[StoreName, Store] = {}
    if settings.app_store_root_certificate_path and settings.app_store_apple_id:
        stores[StoreName.APP_STORE] = AppStore(
            root_certificate=settings.app_store_root_certificate_path.read_bytes(),
            bundle_id=app_id,
            apple_id=settings.app_store_apple_id,
            accepts_test_purchases=settings.store_accepts_test_purchases,
        )
    if account_path := settings.play_store_service_account_path:
        stores[StoreName.PLAY_STORE] = PlayStore(
            service_account=ServiceAccount.model_validate_json(account_path.read_bytes()),
            package_name=app_id,
            accepts_test_purchases=settings.store_accepts_test_purchases,
        )
    return stores
