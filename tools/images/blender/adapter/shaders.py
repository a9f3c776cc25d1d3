"""Build Cycles node trees for the materials and the sky of a scene description."""
import bpy
from bpy.types import Node, NodeSocket, NodeTree
from mathutils import Vector

SKY_DIRECTIONALITY = 0.75
NON_DIFFUSE_WEIGHTS = ("metallic", "sheen", "transmission", "subsurfaceRadius")


def add_node(tree: NodeTree, node_type: str, inputs: dict = None, **properties: object) -> Node:
    """Add a shader node. inputs maps a socket's name or index to a value, an output socket or None."""
    node = tree.nodes.new(f"ShaderNode{node_type}")
    for name, value in properties.items():
        setattr(node, name, value)
    for key, value in (inputs or {}).items():
        if isinstance(value, NodeSocket):
            tree.links.new(value, node.inputs[key])
        elif value is not None:
            node.inputs[key].default_value = (*value, 1) if node.inputs[key].type == "RGBA" else value
    return node


def add_output(tree: NodeTree, node_type: str, *inputs: object, **properties: object) -> NodeSocket:
    """Add a shader node with positional inputs and return its first output."""
    return add_node(tree, node_type, dict(enumerate(inputs)), **properties).outputs[0]


def add_pattern(tree: NodeTree, pattern: dict) -> tuple:
    """Return the pattern's colour mix factor and its bump normal, which is None without a bumpDepth."""
    is_box = pattern.get("projection", "box") == "box"
    coordinates = add_node(tree, "TexCoord").outputs["Object" if is_box else "UV"]
    # Each instance shows another part of the tile. Blender derives Random from the object name, here its index.
    offset = None if pattern.get("projection") == "uv" else add_node(tree, "ObjectInfo").outputs["Random"]
    vector = add_output(tree, "VectorMath", coordinates, [1 / pattern["size"]] * 3, offset, operation="MULTIPLY_ADD")
    image = bpy.data.images.load(pattern["path"], check_existing=True)
    image.colorspace_settings.name = "Non-Color"
    projection = "BOX" if is_box else "FLAT"
    tile = add_output(tree, "TexImage", vector, image=image, projection=projection, projection_blend=0.2)
    mix, height, _ = add_node(tree, "SeparateColor", {0: tile}).outputs
    if not pattern.get("bumpDepth"):
        return mix, None
    return mix, add_node(tree, "Bump", {"Distance": pattern["bumpDepth"], "Height": height}).outputs[0]


def add_surface_inputs(tree: NodeTree, material: dict) -> tuple:
    """Return the material's colour and normal. Each is a value, an output socket or None."""
    color, normal = material["color"], None
    if material.get("hasVertexColors"):
        color = add_output(tree, "Attribute", attribute_name="vertex_color")
    if texture := material.get("texture"):
        uv = add_node(tree, "TexCoord").outputs["UV"]
        vector = add_output(tree, "VectorMath", uv, (*texture["repeat"], 1), operation="MULTIPLY")
        image_color, alpha = add_node(tree, "TexImage", {0: vector}, image=bpy.data.images.load(texture["path"])).outputs
        color = add_output(tree, "MixRGB", alpha, color, image_color)
    if pattern := material.get("pattern"):
        mix, normal = add_pattern(tree, pattern)
        if isinstance(color, NodeSocket):
            tint = [second / max(first, 1e-4) for first, second in zip(material["color"], material["secondColor"])]
            color = add_output(tree, "MixRGB", mix, color, tint, blend_type="MULTIPLY")
        else:
            color = add_output(tree, "MixRGB", mix, color, material["secondColor"])
    return color, normal


def add_surface_shader(tree: NodeTree, material: dict, color: object, normal: object) -> NodeSocket:
    if material.get("specular") == 0 and not any(material.get(name) for name in NON_DIFFUSE_WEIGHTS):
        return add_output(tree, "BsdfDiffuse", color, 0, normal)
    inputs = {
        "Base Color": color,
        "Normal": normal,
        "Roughness": material.get("roughness"),
        "Specular": material.get("specular"),
        "Metallic": material.get("metallic"),
        "Sheen": material.get("sheen"),
        "Transmission": material.get("transmission"),
        "IOR": material.get("ior"),
    }
    if radius := material.get("subsurfaceRadius"):
        inputs |= {"Subsurface": 1, "Subsurface Color": color, "Subsurface Radius": (radius, radius * 0.6, radius * 0.4)}
    return add_node(tree, "BsdfPrincipled", inputs, subsurface_method="BURLEY").outputs[0]


def add_haze(tree: NodeTree, shader: NodeSocket, ray_length: NodeSocket, haze: dict) -> NodeSocket:
    transmittance = add_output(tree, "Math", 0.5 ** (1 / haze["halfDistance"]), ray_length, operation="POWER")
    return add_output(tree, "MixShader", transmittance, add_output(tree, "Emission", haze["color"]), shader)


def create_material(description: dict, haze: dict | None) -> bpy.types.Material:
    material = bpy.data.materials.new("material")
    material.use_nodes = True
    # Glowing meshes would otherwise take half of the few light samples from the lamps.
    material.cycles.sample_as_light = False
    tree = material.node_tree
    tree.nodes.clear()
    ray = add_node(tree, "LightPath").outputs
    color, normal = add_surface_inputs(tree, description)
    shader = add_surface_shader(tree, description, color, normal)
    if description.get("transmission"):
        # Caustics are off, so glass casts a tinted shadow that darkens towards its outline.
        facing = add_node(tree, "LayerWeight", {"Blend": 0.25}).outputs["Facing"]
        shadow = add_output(tree, "BsdfTransparent", add_output(tree, "MixRGB", facing, color, (0.1, 0.1, 0.1)))
        is_indirect = add_output(tree, "Math", ray["Is Shadow Ray"], ray["Is Diffuse Ray"], operation="MAXIMUM")
        shader = add_output(tree, "MixShader", is_indirect, shader, shadow)
    elif not (description.get("texture") or description.get("hasVertexColors")):
        # Bounced light needs only the average colour, which skips the pattern lookups.
        average_color = Vector(description["color"]).lerp(description["secondColor"], 0.4)
        shader = add_output(tree, "MixShader", ray["Is Diffuse Ray"], shader, add_output(tree, "BsdfDiffuse", average_color))
    if translucency := description.get("translucency"):
        shader = add_output(tree, "MixShader", translucency, shader, add_output(tree, "BsdfTranslucent", color))
    if emission := description.get("emission"):
        shader = add_output(tree, "AddShader", shader, add_output(tree, "Emission", color, emission))
    if description.get("isUnlit"):
        shader = add_output(tree, "Emission", color, emission)
    elif haze:
        shader = add_haze(tree, shader, ray["Ray Length"], haze)
    if (opacity := description.get("opacity")) is not None:
        shader = add_output(tree, "MixShader", opacity, add_output(tree, "BsdfTransparent"), shader)
    add_node(tree, "OutputMaterial", {"Surface": shader})
    return material


def create_world(sky: dict) -> bpy.types.World:
    world = bpy.data.worlds.new("world")
    world.use_nodes = True
    # The sky is reached by bounced rays only. Every light sample goes to a lamp, and shadow_only meshes let it pass.
    world.cycles.sampling_method = "NONE"
    tree = world.node_tree
    tree.nodes.clear()
    direction = add_node(tree, "TexCoord").outputs["Generated"]
    elevation = add_output(tree, "MapRange", add_node(tree, "SeparateXYZ", {0: direction}).outputs["Z"], 0, 0.5)
    bright_direction = Vector(sky.get("brightDirection", (0, 0, 0))).normalized() * SKY_DIRECTIONALITY
    alignment = add_node(tree, "VectorMath", {0: direction, 1: bright_direction}, operation="DOT_PRODUCT").outputs["Value"]
    strength = add_output(tree, "Math", alignment, sky["strength"], sky["strength"], operation="MULTIPLY_ADD")
    shader = add_output(tree, "Background", add_output(tree, "MixRGB", elevation, *sky["colors"]), strength)
    if backdrop_colors := sky.get("backdrop"):
        backdrop = add_output(tree, "Background", add_output(tree, "MixRGB", elevation, *backdrop_colors))
        shader = add_output(tree, "MixShader", add_node(tree, "LightPath").outputs["Is Camera Ray"], shader, backdrop)
    add_node(tree, "OutputWorld", {"Surface": shader})
    return world
