"""Fits the network of src/lib/audio/utterance/network.ts to datasets written by dataset.ts."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from torch import nn

BAND_COUNT = 13
FEATURES_PER_BAND = 14
FEATURE_SCALE = 20
MIXTURE_STEP_COUNT = 200
REGION_COUNT = 3
CHANNEL_COUNT = 20
STATE_LENGTH = 32

BATCH_SIZE = 64
CROP_STEP_COUNT = 80
WARM_UP_STEP_COUNT = 6
FEATURE_OFFSET_DEVIATION = 0.12


class SpeechNetwork(nn.Module):
    def __init__(self):
        super().__init__()
        self.band = nn.Linear(2 * FEATURES_PER_BAND, CHANNEL_COUNT)
        self.dense = nn.Linear(REGION_COUNT * CHANNEL_COUNT, STATE_LENGTH)
        self.gru = nn.GRU(STATE_LENGTH, STATE_LENGTH, batch_first=True)
        self.output = nn.Linear(STATE_LENGTH, 1)

    def forward(self, features):
        """Maps features [mixture, step, feature] to logits [mixture, step]."""
        pairs = features.unfold(2, 2 * FEATURES_PER_BAND, FEATURES_PER_BAND).contiguous()
        regions = self.band(pairs).relu().unflatten(2, (REGION_COUNT, -1)).mean(3)
        states, _ = self.gru(self.dense(regions.flatten(2)).relu())
        return self.output(states).squeeze(2)

    def get_layers(self):
        """Returns (weight, bias) by the layer's name in the weights file."""
        return {
            "band": (self.band.weight, self.band.bias),
            "dense": (self.dense.weight, self.dense.bias),
            "gruInput": (self.gru.weight_ih_l0, self.gru.bias_ih_l0),
            "gruState": (self.gru.weight_hh_l0, self.gru.bias_hh_l0),
            "output": (self.output.weight, self.output.bias),
        }


def read_weights(network, path):
    layers = json.loads(path.read_text())
    for name, (weight, bias) in network.get_layers().items():
        weight.data = torch.tensor(layers[name]["rows"])
        bias.data = torch.tensor(layers[name]["biases"])


def write_weights(network, path):
    def convert_to_list(tensor):
        return tensor.detach().double().round(decimals=4).tolist()

    layers = {
        name: {"rows": convert_to_list(weight), "biases": convert_to_list(bias)}
        for name, (weight, bias) in network.get_layers().items()
    }
    path.write_text(json.dumps(layers, separators=(",", ":")) + "\n")


def compute_losses(network, mixtures, is_cropped):
    """Returns the mean binary cross-entropy of each mixture."""
    start = np.random.randint(MIXTURE_STEP_COUNT - CROP_STEP_COUNT + 1) if is_cropped else 0
    rows = (mixtures[:, start : start + CROP_STEP_COUNT] if is_cropped else mixtures).float()
    offsets = FEATURE_OFFSET_DEVIATION * torch.randn(len(rows), 1, rows.shape[2] - 1)
    logits = network(rows[..., :-1] / FEATURE_SCALE + offsets)
    losses = nn.functional.binary_cross_entropy_with_logits(logits, rows[..., -1], reduction="none")
    # The first labels of a crop describe audio that precedes it.
    return losses[:, WARM_UP_STEP_COUNT if start > 0 else 0 :].mean(1)


def fit_network(network, mixtures, iteration_count, learning_rate):
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=0.03)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, learning_rate, total_steps=iteration_count, pct_start=0.1
    )
    # Mixtures without speech are drawn more often while they cause false detections.
    is_negative = mixtures[..., -1].sum(1) == 0
    recent_losses = torch.full((len(mixtures),), 0.05)
    for iteration in range(1, iteration_count + 1):
        priorities = torch.where(is_negative, (0.5 + 25 * recent_losses).clamp(max=8), 1.0)
        indices = torch.multinomial(priorities, BATCH_SIZE, replacement=True)
        is_cropped = iteration % 8 != 0 and iteration < 0.93 * iteration_count
        losses = compute_losses(network, mixtures[indices], is_cropped)
        recent_losses[indices] = torch.lerp(recent_losses[indices], losses.detach(), 0.3)
        optimizer.zero_grad()
        losses.mean().backward()
        nn.utils.clip_grad_norm_(network.parameters(), 0.5)
        optimizer.step()
        schedule.step()
        if iteration % 500 == 0:
            print(f"iteration {iteration}: loss {recent_losses.mean():.4f}", flush=True)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("datasets", type=Path, nargs="+")
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--initial-weights", type=Path)
    parser.add_argument("--iterations", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, required=True)
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(1)
    np.random.seed(1)
    values = np.concatenate([np.fromfile(path, np.int8) for path in arguments.datasets])
    shape = (-1, MIXTURE_STEP_COUNT, BAND_COUNT * FEATURES_PER_BAND + 1)
    mixtures = torch.from_numpy(values.reshape(shape))

    network = SpeechNetwork()
    if arguments.initial_weights:
        read_weights(network, arguments.initial_weights)
    fit_network(network, mixtures, arguments.iterations, arguments.learning_rate)
    write_weights(network, arguments.output)


if __name__ == "__main__":
    main()
