"""Train the topic model and the tag ranker on tag_corpus/ and overwrite their weight files."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import asdict

import numpy as np

from hitokoma.ai.builtin.tag_candidates import CandidateFeatures, build_candidates
from hitokoma.ai.builtin.tag_ranker import TAG_RANKER_PATH
from hitokoma.ai.builtin.topic_model import TOPIC_MODEL_PATH, TopicModel
from hitokoma.text_analysis.concepts import load_concepts
from hitokoma.text_analysis.gazetteer import load_places
from hitokoma.text_analysis.tag_vocabulary import get_tag_set
from training.corpus import Example, read_corpus, sort_by_count
from training.fitting import fit_tag_ranker, fit_topic_model

Diary = Sequence[Example]

FOLD_COUNT = 4
MIN_TOPIC_DIARY_COUNT = 10
# A candidate with this topic probability is an existing tag for the diary's later entries.
MIN_STORED_PROBABILITY = 0.25


def main() -> None:
    diaries = read_corpus()
    examples = [example for diary in diaries for example in diary]
    topics = select_topics(diaries)
    candidates, labels = zip(*generate_ranker_examples(diaries, topics), strict=True)
    ranker, model = fit_tag_ranker(candidates, labels), fit_topic_model(examples, topics)
    np.savez_compressed(TAG_RANKER_PATH, **asdict(ranker))
    np.savez_compressed(TOPIC_MODEL_PATH, **asdict(model))
    print(f"Trained {len(topics)} topics on {len(examples)} entries of {len(diaries)} diaries")


def select_topics(diaries: Sequence[Diary]) -> list[str]:
    """Return the categories, and the labels of several diaries that do not name a place."""
    diary_counts = Counter(
        label for diary in diaries for label in {tag for item in diary for tag in item.labels}
    )
    labels = {label for label, count in diary_counts.items() if count >= MIN_TOPIC_DIARY_COUNT}
    places = {place.short_name for place in load_places().values()} - load_concepts().keys()
    return sorted(get_tag_set("categories") | (labels - places))


def generate_ranker_examples(
    diaries: Sequence[Diary], topics: Sequence[str]
) -> Iterator[tuple[CandidateFeatures, bool]]:
    """Score each diary with a topic model that was fitted without it, as for a real user."""
    for fold in range(FOLD_COUNT):
        other_diaries = (diary for index, diary in enumerate(diaries) if index % FOLD_COUNT != fold)
        model = fit_topic_model([example for diary in other_diaries for example in diary], topics)
        for diary in diaries[fold::FOLD_COUNT]:
            yield from _label_candidates(diary, model)


def _label_candidates(diary: Diary, model: TopicModel) -> Iterator[tuple[CandidateFeatures, bool]]:
    """The existing tags are predictions. With labels, the ranker would learn to repeat mistakes."""
    tag_counts: Counter[str] = Counter()
    for example in diary:
        for candidate in build_candidates(example.facts, sort_by_count(tag_counts), model):
            if candidate.features.get("topic_probability", 0) >= MIN_STORED_PROBABILITY:
                tag_counts[candidate.tag] += 1
            yield candidate.features, candidate.tag in example.labels


if __name__ == "__main__":
    main()
