from flask import Flask
from flask_cors import CORS

from dev.config import load_dev_config
from dev.fakes import create_fake_gateways
from dev.fakes.recorder import Recorder
from dev.routes import create_dev_blueprint
from ortak.app import create_app


def create_dev_app() -> Flask:
    """Build the production app with the fakes, the /dev routes, and CORS for the local browser preview."""
    config = load_dev_config()
    recorder = Recorder(config.redis_url)
    app = create_app(config, create_fake_gateways(recorder))
    app.register_blueprint(create_dev_blueprint(recorder))
    CORS(app, max_age=3600)
    return app
