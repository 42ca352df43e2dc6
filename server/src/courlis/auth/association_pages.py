"""The files with which iOS and Android check that the app may use this domain's passkeys."""

from flask import Blueprint, Response, jsonify

from courlis.core.settings import get_settings

blueprint = Blueprint("app_association", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
def get_apple_association() -> Response:
    settings = get_settings()
    apps = [f"{settings.apple_team_id}.{settings.app_id}"] if settings.apple_team_id else []
    return jsonify(webcredentials={"apps": apps})


@blueprint.get("/assetlinks.json")
def get_android_association() -> Response:
    settings = get_settings()
    statement = {
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.app_id,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return jsonify([statement])
