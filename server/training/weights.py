"""Writes tensors in the format that internal/speech/nn reads."""

import json
import struct
from pathlib import Path

import numpy as np
import torch


def write_tensors(path: Path, tensors: dict[str, torch.Tensor]) -> None:
    """Writes a uint32 header length, a JSON list of names and shapes, then float32 values."""
    header = json.dumps([{"name": name, "shape": list(tensor.shape)} for name, tensor in tensors.items()]).encode()
    values = b"".join(np.ascontiguousarray(tensor.detach().numpy(), "<f4").tobytes() for tensor in tensors.values())
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(struct.pack("<I", len(header)) + header + values)


def export_convolution(name: str, convolution: torch.nn.Conv1d, norm: torch.nn.BatchNorm1d | None = None) -> dict:
    """Returns the layer's weight as (tap, input, output) and its bias, with norm folded in."""
    weight, bias = convolution.weight.permute(2, 1, 0), convolution.bias
    if norm is not None:
        scale = norm.weight / torch.sqrt(norm.running_var + norm.eps)
        weight, bias = weight * scale, (bias - norm.running_mean) * scale + norm.bias
    return {f"{name}.weight": weight, f"{name}.bias": bias}
