//! Decides from its categories whether a venue is a public place that serves beer.

use serde::Deserialize;

const HOME_CATEGORY_ID: &str = "4bf58dd8d48988d103941735";
const HOME_CATEGORY_KEY: &str = "home_private";
const RESIDENCE_PARENT_CATEGORY_ID: &str = "4e67e38e036454776db1fb3a";
const RESIDENCE_PRIMARY_CATEGORY: &str = "Residence";

const BEER_CATEGORY_WORDS: &[&str] = &[
    "bar",
    "bbq",
    "beer",
    "biergarten",
    "bistro",
    "brasserie",
    "brewery",
    "brewpub",
    "burger",
    "gastropub",
    "nightclub",
    "pizza",
    "pizzeria",
    "pub",
    "restaurant",
    "speakeasy",
    "steakhouse",
    "taproom",
    "tavern",
];

/// Words that cancel a match, as in "Juice Bar" and "Fast Food Restaurant".
const NON_BEER_CATEGORY_WORDS: &[&str] = &["fast", "juice", "salad", "snack"];

/// The fields of an Untappd venue that describe its kind.
#[derive(Deserialize)]
pub struct VenueCategories {
    primary_category: Option<String>,
    parent_category_id: Option<String>,
    public_venue: Option<bool>,
    #[serde(default)]
    categories: CategoryList,
}

#[derive(Default, Deserialize)]
struct CategoryList {
    #[serde(default)]
    items: Vec<Category>,
}

#[derive(Deserialize)]
struct Category {
    category_id: Option<String>,
    category_key: Option<String>,
    category_name: Option<String>,
}

impl VenueCategories {
    /// `primary_category` cannot admit a venue: breweries have been "Food" and beer bars
    /// "Shop & Service".
    pub fn is_public_beer_venue(&self) -> bool {
        !self.is_home() && self.categories.items.iter().any(Category::serves_beer)
    }

    fn is_home(&self) -> bool {
        self.public_venue == Some(false)
            || self.primary_category.as_deref() == Some(RESIDENCE_PRIMARY_CATEGORY)
            || self.parent_category_id.as_deref() == Some(RESIDENCE_PARENT_CATEGORY_ID)
            || self.categories.items.iter().any(Category::is_home)
    }
}

impl Category {
    fn is_home(&self) -> bool {
        self.category_id.as_deref() == Some(HOME_CATEGORY_ID)
            || self.category_key.as_deref() == Some(HOME_CATEGORY_KEY)
    }

    fn serves_beer(&self) -> bool {
        self.contains_any(BEER_CATEGORY_WORDS) && !self.contains_any(NON_BEER_CATEGORY_WORDS)
    }

    fn contains_any(&self, words: &[&str]) -> bool {
        [&self.category_key, &self.category_name]
            .into_iter()
            .flatten()
            .flat_map(|label| label.split(|character: char| !character.is_alphabetic()))
            .any(|word| words.contains(&word.to_lowercase().as_str()))
    }
}
