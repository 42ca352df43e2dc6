"""A tiny Llama with random weights. It knows nothing, but llama-server can run it."""

import gguf
import numpy

CONTEXT_TOKENS = 8192
EMBEDDING_LENGTH = 64
HEAD_COUNT = 2
TOKENS = ["<unk>", "<s>", "</s>", *(f"<0x{byte:02X}>" for byte in range(256))]
TOKEN_TYPES = [gguf.TokenType.UNKNOWN, *[gguf.TokenType.CONTROL] * 2, *[gguf.TokenType.BYTE] * 256]
LAYER_MATRICES = ["attn_q", "attn_k", "attn_v", "attn_output", "ffn_gate", "ffn_up", "ffn_down"]


def build_output_bias():
    """Favour letters and closing characters, so that JSON strings are valid UTF-8 and end."""
    bias = numpy.zeros(len(TOKENS))
    for characters, value in [(range(33, 127), 2), (b'abcdefgh"]}', 4)]:
        for byte in characters:
            bias[TOKENS.index(f"<0x{byte:02X}>")] = value
    return bias


def build_tensors():
    generator = numpy.random.default_rng(seed=1)
    shapes = {f"blk.0.{name}": EMBEDDING_LENGTH for name in LAYER_MATRICES}
    shapes |= {"token_embd": len(TOKENS), "output": len(TOKENS)}
    tensors = {
        name: generator.normal(scale=0.01, size=(row_count, EMBEDDING_LENGTH))
        for name, row_count in shapes.items()
    }
    # A constant first dimension makes the first column of the output matrix act as a bias.
    tensors["token_embd"][:, 0] = 1
    tensors["output"][:, 0] = build_output_bias()
    norm_names = ["output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"]
    return tensors | {name: numpy.ones(EMBEDDING_LENGTH) for name in norm_names}


def write_random_model(path):
    writer = gguf.GGUFWriter(path, "llama")
    writer.add_context_length(CONTEXT_TOKENS)
    writer.add_embedding_length(EMBEDDING_LENGTH)
    writer.add_feed_forward_length(EMBEDDING_LENGTH)
    writer.add_block_count(1)
    writer.add_head_count(HEAD_COUNT)
    writer.add_layer_norm_rms_eps(1e-5)
    writer.add_tokenizer_model("llama")
    writer.add_add_space_prefix(False)
    writer.add_token_list(TOKENS)
    writer.add_token_types(TOKEN_TYPES)
    for name, tensor in build_tensors().items():
        writer.add_tensor(f"{name}.weight", tensor.astype(numpy.float32))
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()
