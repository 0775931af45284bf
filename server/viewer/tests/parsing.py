from bs4 import BeautifulSoup


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_texts(response, selector):
    return [" ".join(node.text.split()) for node in parse_page(response).select(selector)]


def get_attributes(response, selector, attribute):
    return [node.get(attribute) for node in parse_page(response).select(selector)]


def get_preview_tag(response, name):
    return parse_page(response).select_one(f'meta[property="og:{name}"]')["content"]
