"""Assigns a fold count to every region of a velocity field by merging regions along their borders."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Indexes = NDArray[np.intp]
Floats = NDArray[np.float64]


@dataclass(frozen=True)
class Borders:
    """`folds` is the number of Nyquist intervals to add to region `second` to continue region `first`."""

    first: Indexes
    second: Indexes
    folds: Floats
    weights: Floats


def combine_borders(borders: Borders, region_count: int) -> Borders:
    """Return one border per pair of distinct regions, with the weighted mean of its parts."""
    is_external = borders.first != borders.second
    first, second = borders.first[is_external], borders.second[is_external]
    weights = borders.weights[is_external]
    folds = borders.folds[is_external] * np.sign(second - first)
    keys = np.minimum(first, second) * region_count + np.maximum(first, second)
    pairs, pair_indexes = np.unique(keys, return_inverse=True)
    total_weights = np.bincount(pair_indexes, weights).astype(np.float64)
    mean_folds = np.bincount(pair_indexes, weights * folds) / total_weights
    return Borders(pairs // region_count, pairs % region_count, mean_folds, total_weights)


def link_regions(borders: Borders, region_count: int) -> tuple[Indexes, Floats]:
    """Link every region to the neighbour across its most reliable border.

    Returns the root of each region's tree of links, and the region's fold count relative to that root.
    """
    folds = np.rint(borders.folds)
    reliabilities = borders.weights * (1 - 2 * np.abs(borders.folds - folds))
    # Ranks have no ties, so the only cycles are pairs of regions that choose each other.
    order = np.argsort(reliabilities)
    best_ranks = np.full(region_count, -1)
    for regions in (borders.first, borders.second):
        np.maximum.at(best_ranks, regions[order], np.arange(len(order)))
    regions = np.flatnonzero(best_ranks >= 0)
    best = order[best_ranks[regions]]
    is_second = borders.second[best] == regions
    parents = np.arange(region_count)
    parents[regions] = np.where(is_second, borders.first[best], borders.second[best])
    offsets = np.zeros(region_count)
    offsets[regions] = np.where(is_second, folds[best], -folds[best])
    roots = regions[(parents[parents[regions]] == regions) & ~is_second]
    parents[roots], offsets[roots] = roots, 0
    while not np.array_equal(grandparents := parents[parents], parents):
        offsets += offsets[parents]
        parents = grandparents
    return parents, offsets


def merge_regions(borders: Borders, region_count: int) -> tuple[Indexes, Floats]:
    """Return the connected group of each region, and its fold count relative to that group.

    This is Boruvka's algorithm. Each round at least halves the region count and pools the borders of the
    merged regions, so that large regions are joined on the evidence of their whole common border.
    """
    groups = np.arange(region_count)
    fold_counts = np.zeros(region_count)
    while len((borders := combine_borders(borders, region_count)).first):
        roots, offsets = link_regions(borders, region_count)
        is_root = roots == np.arange(region_count)
        merged = (np.cumsum(is_root) - 1)[roots]
        region_count = int(is_root.sum())
        fold_counts += offsets[groups]
        groups = merged[groups]
        folds = borders.folds + offsets[borders.first] - offsets[borders.second]
        borders = Borders(merged[borders.first], merged[borders.second], folds, borders.weights)
    return groups, fold_counts
