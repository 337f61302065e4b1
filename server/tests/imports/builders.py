def build_node(element_id, lat=60.17, lon=24.94, **tags):
    tags = {"amenity": "toilets", **tags}
    return {"type": "node", "id": element_id, "lat": lat, "lon": lon, "tags": tags}


def build_nodes(count):
    return [build_node(element_id) for element_id in range(1, count + 1)]


def build_row(row_id, **fields):
    return {
        "id": row_id,
        "edit_id": row_id,
        "name": f"Cafe {row_id}",
        "street": "1 Pine St",
        "latitude": 47.61,
        "longitude": -122.33,
        "accessible": False,
        "changing_table": False,
        "unisex": False,
        "directions": "",
        "comment": None,
        "approved": True,
        **fields,
    }


def build_rows(count):
    return [build_row(row_id) for row_id in range(count, 0, -1)]
