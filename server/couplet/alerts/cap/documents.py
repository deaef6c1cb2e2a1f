"""The elements of a Common Alerting Protocol (CAP) 1.2 document that Couplet reads."""

from xml.etree.ElementTree import Element

from pydantic import ValidationError

from couplet.alerts.decoding import parse_xml
from couplet.errors import DecodeError
from couplet.schemas import ApiModel, UtcTime

CAP_NAMESPACE = "urn:oasis:names:tc:emergency:cap:1.2"


class Area(ApiModel):
    area_desc: str = ""
    polygons: list[str]
    geocodes: dict[str, str]


class Info(ApiModel):
    language: str = "en-US"
    event: str
    headline: str = ""
    description: str = ""
    instruction: str = ""
    sender_name: str = ""
    expires: UtcTime | None = None
    # Keyed by the last part of the name, which omits the layer and its version.
    parameters: dict[str, str]
    areas: list[Area]


class Reference(ApiModel):
    identifier: str
    sent: UtcTime


class CapDocument(ApiModel):
    identifier: str
    sent: UtcTime
    status: str
    msg_type: str
    codes: list[str]
    referenced: list[Reference]
    infos: list[Info]


def read_fields(element: Element) -> dict[str, str]:
    texts = {child.tag.rpartition("}")[2]: (child.text or "").strip() for child in element}
    return {name: text for name, text in texts.items() if text}


def read_texts(element: Element, tag: str) -> list[str]:
    return [child.text for child in element.iterfind(f"{{*}}{tag}") if child.text]


def read_values(element: Element, tag: str) -> dict[str, str]:
    pairs = map(read_fields, element.iterfind(f"{{*}}{tag}"))
    return {pair.get("valueName", ""): pair.get("value", "") for pair in pairs}


def read_info(info: Element) -> dict[str, object]:
    parameters = {name.rpartition(":")[2]: value for name, value in read_values(info, "parameter").items()}
    areas = [
        read_fields(area)
        | {"polygons": read_texts(area, "polygon"), "geocodes": read_values(area, "geocode")}
        for area in info.iterfind("{*}area")
    ]
    return {**read_fields(info), "parameters": parameters, "areas": areas}


def parse_cap_document(content: bytes) -> CapDocument:
    root = parse_xml(content)
    fields = read_fields(root)
    references = [text.split(",") for text in fields.get("references", "").split()]
    lists = {
        "codes": read_texts(root, "code"),
        "referenced": [{"identifier": parts[1], "sent": parts[2]} for parts in references if len(parts) == 3],
        "infos": [read_info(info) for info in root.iterfind("{*}info")],
    }
    try:
        return CapDocument.model_validate(fields | lists)
    except ValidationError as error:
        detail = error.errors()[0]
        raise DecodeError(f"the file is not a CAP alert: {detail['loc']}: {detail['msg']}") from error
