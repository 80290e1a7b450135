"""The expense category, from words for goods and kinds of shop."""

import re

from rappo.extraction.proposal import ProposedValue

KEYWORDS_BY_CATEGORY = {
    "fuel": r"benzin|diesel|bleifrei|treibstoff|zapfsaule|adblue|essence|sans plomb|carburant"
    r"|gazole|senza piombo|gasolio|petrol|unleaded|\bfuel",
    "postage": r"\bporto\b|briefmarke|frankatur|einschreiben|\b[ab]-post|\bpaket|postpac|priority"
    r"|timbre|affranchi|\bcolis|francoboll|raccomandata|postage|\bstamps?\b|\bparcel",
    "cleaning": r"reinig|putz|waschmittel|spulmittel|wascherei|kehricht|abfallsack|nettoy|lessive"
    r"|blanchisserie|pulizi|detersiv|lavanderia|cleaning|detergent|laundry",
    "office": r"\bburo|papeterie|(kopier|drucker)papier|toner|tinte|ordner|kugelschreiber|couvert"
    r"|enveloppe|classeur|cartouche|cartoleria|cancelleria|stationery|\boffice\b|envelope",
    "material": r"baumarkt|baustoff|schraube|dubel|zement|beton|werkzeug|eisenwaren|\bholz|pinsel"
    r"|silikon|\bkabel|quincaillerie|ciment|outil|peinture|ferramenta|cemento|\bviti\b|hardware"
    r"|timber|\bpaint\b|screws",
    "staff": r"arbeits(kleid|schuh|hose)|berufskleid|personalessen|weiterbildung|apotheke"
    r"|vetements de travail|pharmacie|abiti da lavoro|farmacia|workwear|pharmacy",
    "goods": r"lebensmittel|backerei|metzgerei|molkerei|getranke|gemuse|fruchte|fleisch|milch|brot"
    r"|\bkase|butter|\brahm|\bmehl|\beier|tomate|zitrone|gipfel|boulangerie|boucherie|legumes"
    r"|fromage|\blait\b|viande|farine|panetteria|macelleria|verdur|formaggi|grocer|bakery"
    r"|vegetable|\bmilk|\bbread",
    "other": r"restaurant|ristorante|pizzeria|trattoria|\btisch\b|\bhotel|parking|parkhaus"
    r"|parcheggio|\btaxi\b|billett|blumen|fleurs|\bfiori",
}


def find_category(text: str) -> ProposedValue[str] | None:
    """Return the category with the most distinct keywords in the normalized `text`."""
    counts = {
        category: len({match[0] for match in re.finditer(keywords, text)})
        for category, keywords in KEYWORDS_BY_CATEGORY.items()
    }
    best, second, *_ = sorted(counts, key=lambda category: -counts[category])
    if counts[best] == 0:
        return None
    is_clear = counts[best] >= 2 and counts[best] > 2 * counts[second]
    return ProposedValue(best, 0.85 if is_clear else 0.6)
