from dev.seed.context import SeedContext
from ortak.catalogue.saved_products import save_product
from ortak.catalogue.tasks import translate_product_titles
from ortak.database import commit

SAVED_PRODUCTS_BY_MEMBER = {
    "aigerim": ("apricots", "towels", "denim"),
    "elif": ("boxes", "ganja_yarn", "ikat"),
}


def seed_catalogue(context: SeedContext) -> None:
    for member_key, product_keys in SAVED_PRODUCTS_BY_MEMBER.items():
        for product_key in product_keys:
            save_product(context.members[member_key], context.products[product_key].id)
    commit()
    translate_product_titles()
