"""The demo data. Each domain's seeder calls the service functions, as the app's requests would."""

from flask import current_app

from dev.seed.calls import seed_earlier_calls, seed_recent_calls
from dev.seed.catalogue import seed_catalogue
from dev.seed.companies import seed_companies
from dev.seed.connections import seed_connections
from dev.seed.context import SeedContext
from dev.seed.experts import seed_experts
from dev.seed.feed import seed_feed
from dev.seed.members import seed_members
from dev.seed.messaging import seed_messaging
from dev.seed.moderation import seed_moderation
from dev.seed.organisations import seed_organisations
from dev.seed.products import seed_products
from dev.seed.rates import seed_rates
from dev.seed.trade import seed_trade
from dev.seed.verification import seed_verification
from ortak.database import transaction

SEEDERS = [
    seed_members,
    seed_rates,
    seed_companies,
    seed_products,
    seed_verification,
    seed_catalogue,
    seed_connections,
    seed_experts,
    seed_organisations,
    seed_feed,
    seed_trade,
    seed_earlier_calls,
    seed_messaging,
    seed_recent_calls,
    seed_moderation,
]


def seed_demo_data() -> None:
    # Tasks run inline, so the data is complete before the worker starts.
    current_app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    context = SeedContext()
    for seed_domain in SEEDERS:
        with transaction():
            seed_domain(context)
