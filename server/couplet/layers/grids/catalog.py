"""Looks up the dataset and the product for a request."""

import shapely

from couplet.bbox import BoundingBox
from couplet.errors import InvalidParameterError
from couplet.layers.errors import OutOfCoverageError
from couplet.layers.grids.datasets import DATASETS, MODELS, Dataset
from couplet.layers.grids.products import PRODUCTS
from couplet.layers.grids.schemas import (
    ForecastModel,
    GridKind,
    GridOptions,
    GridProduct,
    GridProductId,
    ModelId,
)


def get_datasets(kind: GridKind, model: ModelId | None = None) -> list[Dataset]:
    if kind == "model" and model:
        return [MODELS[model]]
    return [dataset for dataset in DATASETS if dataset.kind == kind]


def get_dataset(kind: GridKind, dataset_id: str) -> Dataset:
    for dataset in get_datasets(kind):
        if dataset.id == dataset_id:
            return dataset
    raise InvalidParameterError("dataset", f"the kind {kind} has no such dataset")


def select_dataset(datasets: list[Dataset], product_id: GridProductId, bbox: BoundingBox | None) -> Dataset:
    """Return the first dataset around the centre of `bbox`, or else the one that overlaps it most."""
    candidates = [dataset for dataset in datasets if product_id in dataset.product_ids]
    if not candidates:
        raise InvalidParameterError("product", f"{product_id} is not a product of this kind or model")
    if bbox is None:
        return candidates[0]
    areas = [(dataset.preferred_bounds or dataset.bounds).to_geometry() for dataset in candidates]
    contains_center = shapely.intersects(areas, shapely.Point(bbox.get_center()))
    if contains_center.any():
        return candidates[contains_center.argmax()]
    overlaps = shapely.area(shapely.intersection(areas, bbox.to_geometry()))
    if not overlaps.any():
        raise OutOfCoverageError(f"bbox is outside the coverage of {product_id}")
    return candidates[overlaps.argmax()]


def get_barb_product_id(kind: GridKind, product_id: GridProductId) -> GridProductId | None:
    if PRODUCTS[product_id].is_vector:
        return product_id
    return "wind" if kind in ("analysis", "model") else None


def describe_product(kind: GridKind, product_id: GridProductId) -> GridProduct:
    product = PRODUCTS[product_id]
    return GridProduct(
        id=product_id,
        name=product.name,
        unit=product.table.unit,
        has_isolines=bool(product.levels),
        has_barbs=get_barb_product_id(kind, product_id) is not None,
    )


def describe_products(datasets: list[Dataset]) -> list[GridProduct]:
    kinds = {product_id: dataset.kind for dataset in datasets for product_id in dataset.product_ids}
    return [describe_product(kind, product_id) for product_id, kind in kinds.items()]


def describe_options(kind: GridKind) -> GridOptions:
    models = [
        ForecastModel(id=model, name=dataset.label, product_ids=list(dataset.product_ids))
        for model, dataset in MODELS.items()
        if kind == "model"
    ]
    return GridOptions(products=describe_products(get_datasets(kind)), models=models)
