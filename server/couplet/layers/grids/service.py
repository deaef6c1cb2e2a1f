from dataclasses import astuple, replace

from couplet.bbox import parse_bbox
from couplet.context import Context
from couplet.layers.grids.catalog import (
    describe_product,
    describe_products,
    get_barb_product_id,
    get_datasets,
    select_dataset,
)
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.loading import start_loading
from couplet.layers.grids.schemas import GridFrame, GridKind, GridLayer, GridQuery
from couplet.layers.grids.timeline import (
    Timeline,
    find_forecast_timeline,
    find_observed_timeline,
    get_max_age,
)
from couplet.layers.grids.value_tables import VECTOR_COMPONENT


def get_path_template(frame: Frame, content: str) -> str:
    return f"/layer/{frame.key}/{content}/{{z}}/{{x}}/{{y}}"


def describe_frame(frame: Frame) -> GridFrame:
    barb_product_id = get_barb_product_id(frame.dataset.kind, frame.product_id)
    barb_frame = replace(frame, product_id=barb_product_id) if barb_product_id else None
    return GridFrame(
        valid_time=frame.valid_time,
        forecast_hour=frame.forecast_hour,
        tile_path=get_path_template(frame, "value"),
        isoline_path=get_path_template(frame, "isolines") if frame.product.levels else None,
        u_tile_path=get_path_template(barb_frame, "u") if barb_frame else None,
        v_tile_path=get_path_template(barb_frame, "v") if barb_frame else None,
    )


def describe_layer(context: Context, timeline: Timeline) -> GridLayer:
    frame, sources = timeline.selected_frame, context.sources.grids
    dataset = frame.dataset
    product = describe_product(dataset.kind, frame.product_id)
    return GridLayer(
        kind=dataset.kind,
        product=product,
        products=describe_products([dataset] if timeline.forecast else get_datasets(dataset.kind)),
        source_label=dataset.label,
        credit=sources.provider_name or dataset.credit,
        unit=product.unit,
        value_table=frame.product.table.to_list(),
        barb_value_table=VECTOR_COMPONENT.to_list() if product.has_barbs else None,
        contour_levels=list(frame.product.levels) if dataset.kind == "contour" else [],
        bounds=astuple(dataset.bounds),
        max_zoom=dataset.max_zoom,
        valid_time=frame.valid_time,
        max_age_s=int(get_max_age(dataset, frame.product_id).total_seconds()),
        frames=[describe_frame(listed_frame) for listed_frame in timeline.frames],
        forecast=timeline.forecast,
    )


async def find_layer(context: Context, kind: GridKind, query: GridQuery) -> GridLayer:
    datasets = get_datasets(kind, query.model)
    product_id = query.product or datasets[0].product_ids[0]
    dataset = select_dataset(datasets, product_id, None if query.bbox is None else parse_bbox(query.bbox))
    time = query.time or context.get_time()
    if dataset.schedule:
        timeline = await find_forecast_timeline(
            context, dataset, dataset.schedule, product_id, time, query.run
        )
    else:
        timeline = await find_observed_timeline(context, dataset, product_id, time, query.since or time)
    # The tile requests follow at once, so the decode starts one round trip earlier.
    await start_loading(context, timeline.selected_frame)
    return describe_layer(context, timeline)
