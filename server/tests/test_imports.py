import ast
from graphlib import TopologicalSorter

from dev.settings import SERVER_DIRECTORY

PATHS_BY_MODULE = {
    ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts).removesuffix(".__init__"): path
    for package in ("couplet", "dev", "benchmarks")
    for path in (SERVER_DIRECTORY / package).rglob("*.py")
}


def find_imported_modules(path):
    """Includes imports inside functions, which would hide a cycle from the interpreter."""
    modules = set()
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            modules.update(alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            names = [f"{node.module}.{alias.name}" for alias in node.names]
            modules.update(name if name in PATHS_BY_MODULE else node.module for name in names)
    return modules & PATHS_BY_MODULE.keys()


def test_modules_have_no_import_cycle():
    graph = {module: find_imported_modules(path) for module, path in PATHS_BY_MODULE.items()}
    # static_order raises a CycleError that lists the modules of the cycle.
    assert set(TopologicalSorter(graph).static_order()) == PATHS_BY_MODULE.keys()
